import {
    mapQuerySchema,
    MAX_PIN_COUNT,
    pinListSchema,
    userIdParamsSchema,
    viewportQuerySchema,
} from '@pinfolk/contract';
import type { FastifyReply } from 'fastify';
import type { AppDependencies } from '../dependencies';
import type { App } from '../http/app';
import { getFriendPins, getOwnPins, getRecentPins } from './mapService';
import type { SerializedPin } from './pinRepository';

function sendPinList(reply: FastifyReply, pins: SerializedPin[]): FastifyReply {
    const fragments = [
        '{"pins":[',
        ...pins.slice(0, MAX_PIN_COUNT).map((pin, index) => (index === 0 ? pin : `,${pin}`)),
        `],"isTruncated":${pins.length > MAX_PIN_COUNT}}`,
    ];
    // Encoded one by one, since a single non-Latin name would slow the encoding of a joined string.
    const body = Buffer.concat(fragments.map((fragment) => Buffer.from(fragment)));
    return reply.type('application/json; charset=utf-8').send(body);
}

export function registerMapRoutes(app: App, dependencies: AppDependencies): void {
    app.get('/map', {
        schema: {
            summary: 'List the pins of recent posts',
            querystring: mapQuerySchema,
            response: { 200: pinListSchema },
        },
        handler: async ({ userId, query }, reply) =>
            sendPinList(
                reply,
                await getRecentPins(dependencies, userId, query.bbox, query.groupId),
            ),
    });

    app.get('/me/map', {
        schema: {
            summary: "List the pins of the caller's posts",
            querystring: viewportQuerySchema,
            response: { 200: pinListSchema },
        },
        handler: async ({ userId, query }, reply) =>
            sendPinList(reply, await getOwnPins(dependencies, userId, query.bbox)),
    });

    app.get('/friends/:userId/map', {
        schema: {
            summary: "List the pins of a friend's recent posts",
            params: userIdParamsSchema,
            querystring: viewportQuerySchema,
            response: { 200: pinListSchema },
        },
        handler: async ({ userId, params, query }, reply) =>
            sendPinList(
                reply,
                await getFriendPins(dependencies, userId, params.userId, query.bbox),
            ),
    });
}
