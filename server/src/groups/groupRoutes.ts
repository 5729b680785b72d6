import {
    createGroupBodySchema,
    groupListSchema,
    groupSchema,
    idParamsSchema,
    updateGroupBodySchema,
    userIdParamsSchema,
} from '@pinfolk/contract';
import type { AppDependencies } from '../dependencies';
import { NO_CONTENT, type App } from '../http/app';
import { createGroup, deleteGroup, updateGroup } from './groupService';

const memberParamsSchema = idParamsSchema.extend(userIdParamsSchema.shape);

export function registerGroupRoutes(app: App, dependencies: AppDependencies): void {
    const { groups } = dependencies.repositories;

    app.get('/groups', {
        schema: { summary: "List the caller's groups", response: { 200: groupListSchema } },
        handler: async ({ userId }) => ({ groups: await groups.list({ ownerId: userId }) }),
    });

    app.post('/groups', {
        schema: {
            summary: 'Create a group',
            body: createGroupBodySchema,
            response: { 200: groupSchema },
        },
        handler: ({ userId, body }) => createGroup(dependencies, userId, body),
    });

    app.patch('/groups/:id', {
        schema: {
            summary: 'Rename a group or replace its members',
            params: idParamsSchema,
            body: updateGroupBodySchema,
            response: { 200: groupSchema },
        },
        handler: ({ userId, params, body }) =>
            updateGroup(dependencies, userId, params.id, () => body),
    });

    app.put('/groups/:id/members/:userId', {
        schema: {
            summary: 'Add a friend to a group',
            params: memberParamsSchema,
            response: NO_CONTENT,
        },
        async handler({ userId, params }, reply) {
            await updateGroup(dependencies, userId, params.id, ({ memberIds }) => ({
                memberIds: [...memberIds, params.userId],
            }));
            return reply.code(204).send();
        },
    });

    app.delete('/groups/:id/members/:userId', {
        schema: {
            summary: 'Remove a friend from a group',
            params: memberParamsSchema,
            response: NO_CONTENT,
        },
        async handler({ userId, params }, reply) {
            await updateGroup(dependencies, userId, params.id, ({ memberIds }) => ({
                memberIds: memberIds.filter((memberId) => memberId !== params.userId),
            }));
            return reply.code(204).send();
        },
    });

    app.delete('/groups/:id', {
        schema: { summary: 'Delete a group', params: idParamsSchema, response: NO_CONTENT },
        async handler({ userId, params }, reply) {
            await deleteGroup(dependencies, userId, params.id);
            return reply.code(204).send();
        },
    });
}
