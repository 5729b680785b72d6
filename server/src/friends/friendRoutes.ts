import {
    followBodySchema,
    followResponseSchema,
    friendListSchema,
    friendProfileSchema,
    idParamsSchema,
    requestListSchema,
    sentRequestListSchema,
    userIdParamsSchema,
} from '@pinfolk/contract';
import type { AppDependencies } from '../dependencies';
import { NO_CONTENT, type App } from '../http/app';
import { acceptRequest, cancelSentRequest, followInviter, ignoreRequest } from './followService';
import { getFriendProfile, listFriends, unfollowFriend } from './friendshipService';

export function registerFriendRoutes(app: App, dependencies: AppDependencies): void {
    const { follows } = dependencies.repositories;

    app.post('/follow', {
        schema: {
            summary: 'Follow the owner of an invite token',
            body: followBodySchema,
            response: { 200: followResponseSchema },
        },
        handler: ({ userId, body }) => followInviter(dependencies, userId, body.token),
    });

    app.get('/requests', {
        schema: { summary: 'List incoming requests', response: { 200: requestListSchema } },
        handler: async ({ userId }) => ({ requests: await follows.listRequests(userId) }),
    });

    app.post('/requests/:userId/accept', {
        schema: { summary: 'Follow back', params: userIdParamsSchema, response: NO_CONTENT },
        async handler({ userId, params }, reply) {
            await acceptRequest(dependencies, userId, params.userId);
            return reply.code(204).send();
        },
    });

    app.delete('/requests/:userId', {
        schema: { summary: 'Ignore a request', params: userIdParamsSchema, response: NO_CONTENT },
        async handler({ userId, params }, reply) {
            await ignoreRequest(dependencies, userId, params.userId);
            return reply.code(204).send();
        },
    });

    app.get('/sent-requests', {
        schema: { summary: 'List sent requests', response: { 200: sentRequestListSchema } },
        handler: async ({ userId }) => ({ sentRequests: await follows.listSentRequests(userId) }),
    });

    app.delete('/sent-requests/:id', {
        schema: { summary: 'Cancel a sent request', params: idParamsSchema, response: NO_CONTENT },
        async handler({ userId, params }, reply) {
            await cancelSentRequest(dependencies, userId, params.id);
            return reply.code(204).send();
        },
    });

    app.get('/friends', {
        schema: { summary: 'List friends by name', response: { 200: friendListSchema } },
        handler: async ({ userId }) => ({ friends: await listFriends(dependencies, userId) }),
    });

    app.get('/friends/:userId', {
        schema: {
            summary: "Get a friend's profile",
            params: userIdParamsSchema,
            response: { 200: friendProfileSchema },
        },
        handler: ({ userId, params }) => getFriendProfile(dependencies, userId, params.userId),
    });

    app.delete('/friends/:userId', {
        schema: { summary: 'Unfollow a friend', params: userIdParamsSchema, response: NO_CONTENT },
        async handler({ userId, params }, reply) {
            await unfollowFriend(dependencies, userId, params.userId);
            return reply.code(204).send();
        },
    });
}
