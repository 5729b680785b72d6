import { blockBodySchema, blockListSchema, userIdParamsSchema } from '@pinfolk/contract';
import type { AppDependencies } from '../dependencies';
import { NO_CONTENT, type App } from '../http/app';
import { blockUser } from './blockService';

export function registerBlockRoutes(app: App, dependencies: AppDependencies): void {
    const { blocks } = dependencies.repositories;

    app.get('/blocks', {
        schema: { summary: 'List blocked members', response: { 200: blockListSchema } },
        handler: async ({ userId }) => ({ users: await blocks.listBlockedUsers(userId) }),
    });

    app.post('/block', {
        schema: {
            summary: 'Block a friend or requester',
            body: blockBodySchema,
            response: NO_CONTENT,
        },
        async handler({ userId, body }, reply) {
            await blockUser(dependencies, userId, body.userId);
            return reply.code(204).send();
        },
    });

    app.delete('/block/:userId', {
        schema: { summary: 'Unblock a member', params: userIdParamsSchema, response: NO_CONTENT },
        async handler({ userId, params }, reply) {
            await blocks.delete({ blockerId: userId, blockedId: params.userId });
            return reply.code(204).send();
        },
    });
}
