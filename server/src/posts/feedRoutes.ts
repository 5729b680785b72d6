import {
    cityParamsSchema,
    cursorQuerySchema,
    postPageSchema,
    userIdParamsSchema,
} from '@pinfolk/contract';
import type { AppDependencies } from '../dependencies';
import type { App } from '../http/app';
import { decodeCursor } from '../http/pagination';
import { getCityPage, getFeedPage, getFriendPostPage, getOwnPostPage } from './feedService';

const pageSchemas = { querystring: cursorQuerySchema, response: { 200: postPageSchema } };

export function registerFeedRoutes(app: App, dependencies: AppDependencies): void {
    app.get('/feed', {
        schema: { summary: 'List all visible posts', ...pageSchemas },
        handler: ({ userId, query }) =>
            getFeedPage(dependencies, userId, decodeCursor(query.cursor)),
    });

    app.get('/city/:cityKey', {
        schema: { summary: "List a city's recent posts", params: cityParamsSchema, ...pageSchemas },
        handler: ({ userId, params, query }) =>
            getCityPage(dependencies, userId, params.cityKey, decodeCursor(query.cursor)),
    });

    app.get('/me/posts', {
        schema: { summary: "List the caller's posts", ...pageSchemas },
        handler: ({ userId, query }) =>
            getOwnPostPage(dependencies, userId, decodeCursor(query.cursor)),
    });

    app.get('/friends/:userId/posts', {
        schema: { summary: "List a friend's posts", params: userIdParamsSchema, ...pageSchemas },
        handler: ({ userId, params, query }) =>
            getFriendPostPage(dependencies, userId, params.userId, decodeCursor(query.cursor)),
    });
}
