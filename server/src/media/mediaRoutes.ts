import multipart from '@fastify/multipart';
import {
    mediaItemSchema,
    mediaParamsSchema,
    mediaQuerySchema,
    uploadMediaQuerySchema,
} from '@pinfolk/contract';
import type { AppDependencies } from '../dependencies';
import type { App } from '../http/app';
import { getVisibleObjectName, openObject, resolveRange } from './downloadService';
import { getContentType } from './mediaObjects';
import { readUploadedFile } from './readUploadedFile';
import { uploadMedia } from './uploadService';

// Neither route needs a profile, because Profile Setup uploads the avatar first.
export function registerMediaRoutes(app: App, dependencies: AppDependencies): void {
    // In a scope of its own, so that no other route accepts multipart or runs the plugin's hooks.
    app.register(async (uploadScope: App) => {
        await uploadScope.register(multipart);
        uploadScope.post('/media', {
            config: { access: 'session' },
            schema: {
                summary: 'Upload a photo or video as the multipart field `file`',
                querystring: uploadMediaQuerySchema,
                response: { 200: mediaItemSchema },
            },
            handler: (request) =>
                uploadMedia(dependencies, request.userId, readUploadedFile(request), request.query),
        });
    });

    app.get('/media/:key', {
        config: { access: 'session' },
        schema: {
            summary: 'Download a photo or video, or a byte range of it',
            params: mediaParamsSchema,
            querystring: mediaQuerySchema,
        },
        async handler({ userId, params: { key }, query, headers }, reply) {
            const { mediaStorage } = dependencies;
            const name = await getVisibleObjectName(dependencies, userId, key, query.size);

            // An object never changes, so its name is a strong validator.
            const etag = `"${name}"`;
            reply.headers({ etag, 'cache-control': 'private, no-cache' });
            if (headers['if-none-match']?.includes(etag)) return reply.code(304).send();

            const range = await resolveRange(mediaStorage, name, headers.range);
            const { body, byteLength } = await openObject(mediaStorage, name, range);
            if (range) {
                const { start, end, totalByteLength } = range;
                reply.code(206).header('content-range', `bytes ${start}-${end}/${totalByteLength}`);
            }
            return reply
                .type(getContentType(key))
                .headers({ 'accept-ranges': 'bytes', 'content-length': byteLength })
                .send(body);
        },
    });
}
