import { inviteSchema } from '@pinfolk/contract';
import { z } from 'zod';
import type { AppDependencies } from '../dependencies';
import type { App } from '../http/app';
import { renderInvitePage } from './invitePage';
import { issueInvite } from './inviteService';

export function registerInviteRoutes(app: App, dependencies: AppDependencies): void {
    app.get('/me/invite', {
        schema: {
            summary: "Get the caller's invite, renewed if expired",
            response: { 200: inviteSchema },
        },
        handler: ({ userId }) => issueInvite(dependencies, userId, { shouldReplace: false }),
    });

    app.post('/me/invite', {
        schema: { summary: "Replace the caller's invite", response: { 200: inviteSchema } },
        handler: ({ userId }) => issueInvite(dependencies, userId, { shouldReplace: true }),
    });

    app.get('/invite/:token', {
        config: { access: 'public' },
        schema: {
            summary: 'Get the HTML page that opens an invite in the app',
            params: z.object({ token: z.string() }),
        },
        handler: async ({ params }, reply) =>
            reply.type('text/html; charset=utf-8').send(renderInvitePage(params.token)),
    });
}
