import { createProfileBodySchema, profileSchema, updateProfileBodySchema } from '@pinfolk/contract';
import type { AppDependencies } from '../dependencies';
import { NO_CONTENT, type App } from '../http/app';
import { deleteAccount } from './accountService';
import { getProfile, saveProfile } from './profileService';

export function registerUserRoutes(app: App, dependencies: AppDependencies): void {
    app.get('/me', {
        schema: { summary: "Get the caller's profile", response: { 200: profileSchema } },
        handler: ({ userId }) => getProfile(dependencies, userId),
    });

    app.post('/me', {
        config: { access: 'session' },
        schema: {
            summary: "Create the caller's profile",
            body: createProfileBodySchema,
            response: { 200: profileSchema },
        },
        handler: ({ userId, body }) => saveProfile(dependencies, userId, body),
    });

    app.patch('/me', {
        schema: {
            summary: "Change the caller's name or avatar",
            body: updateProfileBodySchema,
            response: { 200: profileSchema },
        },
        handler: ({ userId, body }) => saveProfile(dependencies, userId, body),
    });

    app.delete('/me', {
        config: { access: 'session' },
        schema: { summary: "Delete the caller's account", response: NO_CONTENT },
        async handler({ userId }, reply) {
            await deleteAccount(dependencies, userId);
            return reply.code(204).send();
        },
    });
}
