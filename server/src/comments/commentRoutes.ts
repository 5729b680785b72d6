import {
    commentPageSchema,
    commentSchema,
    createCommentBodySchema,
    cursorQuerySchema,
    idParamsSchema,
} from '@pinfolk/contract';
import type { AppDependencies } from '../dependencies';
import { NO_CONTENT, type App } from '../http/app';
import { decodeCursor } from '../http/pagination';
import { createComment, deleteComment, getCommentPage } from './commentService';

export function registerCommentRoutes(app: App, dependencies: AppDependencies): void {
    app.get('/posts/:id/comments', {
        schema: {
            summary: "List a post's comments",
            params: idParamsSchema,
            querystring: cursorQuerySchema,
            response: { 200: commentPageSchema },
        },
        handler: ({ userId, params, query }) =>
            getCommentPage(dependencies, userId, params.id, decodeCursor(query.cursor)),
    });

    app.post('/posts/:id/comments', {
        schema: {
            summary: 'Comment on a post',
            params: idParamsSchema,
            body: createCommentBodySchema,
            response: { 200: commentSchema },
        },
        handler: ({ userId, params, body }) => createComment(dependencies, userId, params.id, body),
    });

    app.delete('/comments/:id', {
        schema: { summary: 'Delete a comment', params: idParamsSchema, response: NO_CONTENT },
        async handler({ userId, params }, reply) {
            await deleteComment(dependencies, userId, params.id);
            return reply.code(204).send();
        },
    });
}
