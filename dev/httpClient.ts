/** A running API. Its users stay independent by creating their own members. */
export interface RunningApi {
    url: string;
    /** Returns the code in the newest message to `email`. */
    readSignInCode(email: string): string | Promise<string>;
}

/* eslint-disable @typescript-eslint/no-explicit-any -- Callers know the shape of a JSON body. */
export interface HttpClient {
    /** Resolves with the parsed body. Rejects unless the response has a 2xx status. */
    request<T = any>(method: string, path: string, body?: object): Promise<T>;
    /** Resolves with the response, whatever its status. */
    send(
        method: string,
        path: string,
        body?: object,
    ): Promise<{ status: number; headers: Headers; body: any }>;
    download(path: string): Promise<Buffer<ArrayBuffer>>;
}
/* eslint-enable @typescript-eslint/no-explicit-any */

export function createHttpClient(api: RunningApi, token?: string): HttpClient {
    function fetchResponse(method: string, path: string, body?: object): Promise<Response> {
        const headers = new Headers(token ? { authorization: `Bearer ${token}` } : {});
        const isJson = body !== undefined && !(body instanceof FormData);
        if (isJson) headers.set('content-type', 'application/json');
        const init = { method, headers, body: isJson ? JSON.stringify(body) : body };
        return fetch(`${api.url}${path}`, init);
    }

    async function sendRequest(method: string, path: string, body?: object): Promise<Response> {
        const response = await fetchResponse(method, path, body);
        if (response.ok) return response;
        throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
    }

    return {
        async request(method, path, body) {
            const text = await (await sendRequest(method, path, body)).text();
            return text === '' ? undefined : JSON.parse(text);
        },
        async send(method, path, body) {
            const response = await fetchResponse(method, path, body);
            const { status, headers } = response;
            const text = await response.text();
            const isJson = text !== '' && headers.get('content-type')?.includes('json');
            return { status, headers, body: isJson ? JSON.parse(text) : text };
        },
        async download(path) {
            return Buffer.from(await (await sendRequest('GET', path)).arrayBuffer());
        },
    };
}
