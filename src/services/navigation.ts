import { router, type Href } from 'expo-router';

/** Leaves the current screen. One that was opened by a link has no history, and goes to the Feed. */
export function navigateBack(): void {
    if (router.canGoBack()) router.back();
    else router.replace('/');
}

/** Closes the screens above the tabs; `router.navigate` would push a second set of tabs. */
export function navigateToTab(href: Href): void {
    if (router.canDismiss()) router.dismissAll();
    router.navigate(href);
}
