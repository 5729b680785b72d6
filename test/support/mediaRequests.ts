import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request as createRequest } from 'node:http';
import { json } from 'node:stream/consumers';
import { createUploadBody, type Account, type RunningApi } from './factories';

export function sendUpload(account: Account, content: Buffer, query = '') {
    return account.send('POST', `/media${query}`, createUploadBody(content));
}

export function fetchMedia(api: RunningApi, { token }: Account, key: string, headers = {}) {
    return fetch(`${api.url}/media/${key}`, {
        headers: { authorization: `Bearer ${token}`, ...headers },
    });
}

/** Opens a chunked upload, whose bytes the test sends at its own pace. */
export function startUpload(api: RunningApi, { token }: Pick<Account, 'token'>, headers = {}) {
    const request = createRequest(`${api.url}/media`, {
        method: 'POST',
        headers: {
            authorization: `Bearer ${token}`,
            'content-type': 'multipart/form-data; boundary=test-boundary',
            ...headers,
        },
    });
    request.write(
        '--test-boundary\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\n',
    );
    // The socket can also fail after the response has arrived.
    request.on('error', () => {});

    return {
        /** Resolves to `{ error }` if the connection ends without a response. */
        response: once(request, 'response').then(
            async ([response]): Promise<any> => ({
                status: response.statusCode,
                body: await json(response),
            }),
            (error) => ({ error }),
        ),
        write: (chunk: Buffer) => new Promise((resolve) => request.write(chunk, resolve)),
        end: (closingBoundary = '\r\n--test-boundary--\r\n') => request.end(closingBoundary),
        disconnect: () => request.destroy(),
    };
}

/** The names of the files under `directory`, at any depth. */
export async function listFileNames(directory: string) {
    const entries = await readdir(directory, { recursive: true, withFileTypes: true });
    return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
}
