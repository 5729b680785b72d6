import { mediaItemSchema, type MediaItem, type MediaSize } from '@pinfolk/contract';
import type { ZodType } from 'zod';
import type { DeviceServices } from '@/device/deviceServices';
import type { UploadOptions } from '@/device/files';
import { ConnectionError, hasErrorCode } from '@/lib/errors';
import type { TrimRange } from '@/lib/mediaEdits';
import type { ConnectivityStore } from '@/stores/connectivityStore';
import type { SessionStore } from '@/stores/sessionStore';
import { parseResponse, type RawResponse } from './response';
import { createTransport } from './transport';

type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
type QueryParameters = Record<string, string | number | null | undefined>;

interface RequestOptions<T> {
    /** Describes the response body. Omit it for a route that answers 204. */
    schema?: ZodType<T>;
    /** null and undefined values are left out. */
    query?: QueryParameters;
    body?: object;
    signal?: AbortSignal;
}

interface UploadMediaOptions extends Omit<UploadOptions, 'url' | 'headers'> {
    trimRange?: TrimRange;
}

interface AuthorizedSource {
    uri: string;
    headers: Record<string, string>;
}

/** A failed call rejects with an `ApiError` or a `ConnectionError`. */
export interface ApiClient {
    request<T = void>(method: HttpMethod, path: string, options?: RequestOptions<T>): Promise<T>;
    uploadMedia(options: UploadMediaOptions): Promise<MediaItem>;
    /** For the libraries that make their own requests: images, video and downloads. */
    getSource(path: string): AuthorizedSource;
    getMediaSource(key: string, size?: MediaSize): AuthorizedSource;
}

interface ApiClientDependencies {
    device: Pick<DeviceServices, 'apiUrl' | 'fetch' | 'files'>;
    sessionStore: SessionStore;
    connectivityStore: ConnectivityStore;
    onSessionRejected(error: unknown): void;
}

export function createApiClient(dependencies: ApiClientDependencies): ApiClient {
    const { device, sessionStore, connectivityStore, onSessionRejected } = dependencies;
    const sendRequest = createTransport(device.fetch, connectivityStore);

    function getToken(): string | undefined {
        return sessionStore.getState().session?.token;
    }

    function getSource(path: string, query: QueryParameters = {}): AuthorizedSource {
        const searchParams = new URLSearchParams();
        for (const [name, value] of Object.entries(query)) {
            if (value !== null && value !== undefined) searchParams.set(name, String(value));
        }
        const search = searchParams.toString();
        const token = getToken();
        return {
            uri: `${device.apiUrl}${path}${search ? `?${search}` : ''}`,
            headers: token ? { Authorization: `Bearer ${token}` } : {},
        };
    }

    async function receiveResponse<T>(
        pendingResponse: Promise<RawResponse>,
        { schema, signal }: RequestOptions<T>,
    ): Promise<T> {
        const requestToken = getToken();
        try {
            const response = await pendingResponse.catch((cause: unknown) => {
                throw new ConnectionError('request received no response', { cause });
            });
            // One account's data must not reach the caches of the next.
            if (getToken() !== requestToken) throw new Error('session changed during the request');
            const result = parseResponse(response, schema);
            connectivityStore.setState({ isServerReachable: true });
            return result;
        } catch (error) {
            if (!signal?.aborted && getToken() === requestToken) recordFailure(error);
            throw error;
        }
    }

    function recordFailure(error: unknown): void {
        const isOutage =
            error instanceof ConnectionError || hasErrorCode(error, 'database_unavailable');
        connectivityStore.setState({ isServerReachable: !isOutage });
        if (hasErrorCode(error, 'session_invalid')) onSessionRejected(error);
    }

    return {
        request(method, path, options = {}) {
            const { query, body, signal } = options;
            const { uri, headers } = getSource(path, query);
            if (body) headers['Content-Type'] = 'application/json';
            const init = { method, headers, signal, body: body && JSON.stringify(body) };
            return receiveResponse(sendRequest(uri, init), options);
        },
        uploadMedia({ trimRange, ...options }) {
            const query = { trimStartMs: trimRange?.startMs, trimEndMs: trimRange?.endMs };
            const { uri: url, headers } = getSource('/media', query);
            return receiveResponse(device.files.uploadFile({ ...options, url, headers }), {
                schema: mediaItemSchema,
                signal: options.signal,
            });
        },
        getSource,
        getMediaSource: (key, size) => getSource(`/media/${key}`, { size }),
    };
}
