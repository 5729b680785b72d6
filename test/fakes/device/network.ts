import { isDeviceConnected, setDeviceConnected } from '../modules/netInfo';

/** Matched against `METHOD /path?query`. A string matches its start, so `''` matches all. */
type RequestPattern = string | RegExp;

interface RuleOptions {
    /** How many matching requests pass before the rule applies. */
    skipCount?: number;
    /** How many requests the rule then applies to; all by default. */
    count?: number;
}

type Interceptor = (sendRequest: () => Promise<Response>) => Promise<Response>;

interface Rule extends Required<RuleOptions> {
    pattern: RequestPattern;
    interceptor: Interceptor;
}

function matchesPattern(request: string, pattern: RequestPattern) {
    return typeof pattern === 'string' ? request.startsWith(pattern) : pattern.test(request);
}

function failRequest(): Promise<never> {
    return Promise.reject(new TypeError('Network request failed'));
}

function rejectOnAbort(signal?: AbortSignal | null): Promise<never> {
    return new Promise((_, reject) => {
        signal?.addEventListener('abort', () => reject(new Error('Request aborted')));
    });
}

/** Carries the device's requests. Each function that adds a rule returns one that removes it. */
export function createFakeNetwork() {
    const rules = new Set<Rule>();
    const requests: string[] = [];

    function addRule(pattern: RequestPattern, interceptor: Interceptor, options?: RuleOptions) {
        const rule = { pattern, interceptor, skipCount: 0, count: Infinity, ...options };
        rules.add(rule);
        return () => void rules.delete(rule);
    }

    function takeInterceptor(request: string) {
        for (const rule of rules) {
            if (rule.count === 0 || !matchesPattern(request, rule.pattern)) continue;
            if (rule.skipCount === 0) {
                rule.count -= 1;
                return rule.interceptor;
            }
            rule.skipCount -= 1;
        }
        return undefined;
    }

    const fetchResource: typeof fetch = (url, init = {}) => {
        if (!isDeviceConnected()) return failRequest();
        const { pathname, search } = new URL(String(url));
        const request = `${init.method ?? 'GET'} ${pathname}${search}`;
        requests.push(request);

        const sendRequest = () => fetch(url, init);
        const interceptor = takeInterceptor(request);
        if (!interceptor) return sendRequest();
        return Promise.race([interceptor(sendRequest), rejectOnAbort(init.signal)]);
    };

    return {
        fetch: fetchResource,
        /** Switches NetInfo, `fetch`, uploads and downloads together. */
        setOnline: setDeviceConnected,
        /** Returns the requests that the device has made while online, oldest first. */
        getRequests: (pattern: RequestPattern = '') =>
            requests.filter((request) => matchesPattern(request, pattern)),
        /** The server never receives these requests. */
        dropRequests: (pattern: RequestPattern, options?: RuleOptions) =>
            addRule(pattern, failRequest, options),
        /** The server handles these requests, and the device gets a network error. */
        loseResponses: (pattern: RequestPattern, options?: RuleOptions) =>
            addRule(pattern, (sendRequest) => sendRequest().then(failRequest), options),
        /** Answers in place of the server. A `body` that is not a string is sent as JSON. */
        stubResponses(
            pattern: RequestPattern,
            { status, body }: { status: number; body?: string | object },
            options?: RuleOptions,
        ) {
            const text = typeof body === 'object' ? JSON.stringify(body) : body;
            return addRule(pattern, async () => new Response(text, { status }), options);
        },
        /** Delays these requests until the returned function is called. */
        holdRequests(pattern: RequestPattern, options?: RuleOptions) {
            const resumeFunctions: (() => void)[] = [];
            const removeRule = addRule(
                pattern,
                (sendRequest) =>
                    new Promise<void>((resume) => resumeFunctions.push(resume)).then(sendRequest),
                options,
            );
            return () => {
                removeRule();
                resumeFunctions.forEach((resume) => resume());
            };
        },
    };
}
