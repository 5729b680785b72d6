import { normalizeIP } from '@fastify/rate-limit';
import {
    requestCodeBodySchema,
    verifyCodeBodySchema,
    verifyCodeResponseSchema,
} from '@pinfolk/contract';
import type { FastifyRequest } from 'fastify';
import type { AppDependencies } from '../dependencies';
import { NO_CONTENT, type App } from '../http/app';
import { consumeRateLimit } from './rateLimitService';
import { sendSignInCode, verifySignInCode } from './signInService';

/** Some proxies forward `192.0.2.1:4711` or `[2001:db8::1]:4711`, which differs per connection. */
function removePort(address: string): string {
    return address.replace(/^(?:([\d.]+)|\[(.+)\]):\d+$/, '$1$2');
}

export function registerAuthRoutes(app: App, dependencies: AppDependencies): void {
    const { repositories, settings } = dependencies;

    async function limitByIpAddress(request: FastifyRequest): Promise<void> {
        await consumeRateLimit(dependencies, {
            key: `ip ${normalizeIP(removePort(request.ip))}`,
            maxRequestCount: settings.authRateLimitPerMinute,
            windowMinutes: 1,
        });
    }

    app.post('/auth/code', {
        config: { access: 'public' },
        onRequest: limitByIpAddress,
        schema: {
            summary: 'Mail a sign-in code',
            body: requestCodeBodySchema,
            response: NO_CONTENT,
        },
        async handler({ body }, reply) {
            await sendSignInCode(dependencies, body.email);
            return reply.code(204).send();
        },
    });

    app.post('/auth/verify', {
        config: { access: 'public' },
        onRequest: limitByIpAddress,
        schema: {
            summary: 'Exchange a sign-in code for a session token',
            body: verifyCodeBodySchema,
            response: { 200: verifyCodeResponseSchema },
        },
        handler: ({ body }) => verifySignInCode(dependencies, body.email, body.code),
    });

    app.delete('/auth/session', {
        config: { access: 'session' },
        schema: { summary: 'Sign out this device', response: NO_CONTENT },
        async handler({ sessionTokenHash }, reply) {
            await repositories.sessions.deleteByTokenHash(sessionTokenHash);
            return reply.code(204).send();
        },
    });

    app.delete('/auth/sessions', {
        config: { access: 'session' },
        schema: { summary: 'Sign out all devices', response: NO_CONTENT },
        async handler({ userId }, reply) {
            await repositories.sessions.deleteByUser(userId);
            return reply.code(204).send();
        },
    });
}
