import { parsePreviewLink } from './previewLink';

export const launchOptions = parsePreviewLink(location.href);

// Without the fragment, a reload does not restore a session that was signed out.
history.replaceState(null, '', location.pathname + location.search);

// A link that differs from the current URL only in its fragment does not load the page again.
window.addEventListener('hashchange', ({ newURL }) => {
    if (!parsePreviewLink(newURL).session) return;
    history.replaceState(null, '', newURL);
    location.reload();
});
