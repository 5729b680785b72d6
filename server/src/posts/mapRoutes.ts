import {
    mapQuerySchema,
    pinListSchema,
    userIdParamsSchema,
    viewportQuerySchema,
} from '@pinfolk/contract';
import type { AppDependencies } from '../dependencies';
import type { App } from '../http/app';
import { getFriendPins, getOwnPins, getRecentPins } from './mapService';

export function registerMapRoutes(app: App, dependencies: AppDependencies): void {
    app.get('/map', {
        schema: {
            summary: 'List the pins of recent posts',
            querystring: mapQuerySchema,
            response: { 200: pinListSchema },
        },
        handler: ({ userId, query }) =>
            getRecentPins(dependencies, userId, query.bbox, query.groupId),
    });

    app.get('/me/map', {
        schema: {
            summary: "List the pins of the caller's posts",
            querystring: viewportQuerySchema,
            response: { 200: pinListSchema },
        },
        handler: ({ userId, query }) => getOwnPins(dependencies, userId, query.bbox),
    });

    app.get('/friends/:userId/map', {
        schema: {
            summary: "List the pins of a friend's recent posts",
            params: userIdParamsSchema,
            querystring: viewportQuerySchema,
            response: { 200: pinListSchema },
        },
        handler: ({ userId, params, query }) =>
            getFriendPins(dependencies, userId, params.userId, query.bbox),
    });
}
