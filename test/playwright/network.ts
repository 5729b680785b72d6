import { ERROR_STATUS_BY_CODE, type ErrorCode } from '@pinfolk/contract';
import type { Page, Request, Route } from '@playwright/test';

const OFFLINE_KEY = 'test.isOffline';

/**
 * Controls the requests from `page` to the API. A pattern is a method and a path without the query,
 * where `*` matches any text: `GET /feed`, `GET /media/*`. The methods that take one resolve with
 * the function that ends the interception.
 */
export async function createNetwork(page: Page, apiUrl: string) {
    let restoreConnection: (() => void) | undefined;

    const activeMediaRequests = new Set<Request>();
    page.on('request', (request) => {
        if (request.url().startsWith(`${apiUrl}/media/`)) activeMediaRequests.add(request);
    });
    page.on('requestfinished', (request) => activeMediaRequests.delete(request));
    page.on('requestfailed', (request) => activeMediaRequests.delete(request));
    page.on('domcontentloaded', () => activeMediaRequests.clear());

    // Playwright's offline mode would also cut the page off from the preview's own files.
    await page.addInitScript((key) => {
        Object.defineProperty(navigator, 'onLine', { get: () => sessionStorage[key] !== 'true' });
    }, OFFLINE_KEY);

    async function interceptRequests(
        pattern: string,
        handleRoute: (route: Route) => Promise<void>,
    ) {
        const expression = new RegExp(`^${pattern.replaceAll('*', '.*')}$`);
        let isActive = true;
        await page.route(`${apiUrl}/**`, (route, request) => {
            const isMatch = expression.test(
                `${request.method()} ${new URL(request.url()).pathname}`,
            );
            return isActive && isMatch ? handleRoute(route) : route.fallback();
        });
        return () => {
            isActive = false;
        };
    }

    function dropRequests(pattern: string) {
        return interceptRequests(pattern, (route) => route.abort());
    }

    function stubResponses(pattern: string, json: unknown, status = 200) {
        return interceptRequests(pattern, (route) => route.fulfill({ status, json }));
    }

    function failRequests(pattern: string, code: ErrorCode = 'internal_error') {
        const error = { code, message: `stubbed response to ${pattern}` };
        return stubResponses(pattern, { error }, ERROR_STATUS_BY_CODE[code]);
    }

    /** The held requests continue when the interception ends. */
    async function holdRequests(pattern: string) {
        let releaseRequests = () => {};
        const release = new Promise<void>((resolve) => (releaseRequests = resolve));
        await interceptRequests(pattern, async (route) => {
            activeMediaRequests.delete(route.request());
            await release;
            await route.fallback();
        });
        return releaseRequests;
    }

    /** The state survives `page.reload()`. */
    async function setOnline(isOnline: boolean) {
        restoreConnection?.();
        restoreConnection = isOnline ? undefined : await dropRequests('*');
        await page.evaluate(
            ({ key, isOffline }) => {
                sessionStorage[key] = isOffline;
                window.dispatchEvent(new Event(isOffline ? 'offline' : 'online'));
                Reflect.get(navigator, 'connection').dispatchEvent(new Event('change'));
            },
            { key: OFFLINE_KEY, isOffline: !isOnline },
        );
    }

    return {
        interceptRequests,
        dropRequests,
        stubResponses,
        failRequests,
        holdRequests,
        setOnline,
        /** Held requests do not count. */
        isLoadingMedia: () => activeMediaRequests.size > 0,
    };
}
