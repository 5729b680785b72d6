import {
    activityPageSchema,
    cursorQuerySchema,
    markActivityReadBodySchema,
} from '@pinfolk/contract';
import type { AppDependencies } from '../dependencies';
import { NO_CONTENT, type App } from '../http/app';
import { decodeCursor } from '../http/pagination';
import { getActivityPage, markActivityRead } from './activityService';

export function registerActivityRoutes(app: App, dependencies: AppDependencies): void {
    app.get('/activity', {
        schema: {
            summary: "List likes and comments on the caller's posts, and new friends",
            querystring: cursorQuerySchema,
            response: { 200: activityPageSchema },
        },
        handler: ({ userId, query }) =>
            getActivityPage(dependencies, userId, decodeCursor(query.cursor)),
    });

    app.post('/activity/read', {
        schema: {
            summary: 'Mark activity as read',
            body: markActivityReadBodySchema,
            response: NO_CONTENT,
        },
        async handler({ userId, body }, reply) {
            await markActivityRead(dependencies, userId, body.readUntil);
            return reply.code(204).send();
        },
    });
}
