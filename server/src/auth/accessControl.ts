import rateLimit from '@fastify/rate-limit';
import type { AppDependencies } from '../dependencies';
import { ApiError, RateLimitError } from '../errors';
import type { App } from '../http/app';
import { authenticateSession } from './sessionService';

declare module 'fastify' {
    interface FastifyContextConfig {
        /** By default a route needs a session and a profile; `session` waives the profile. */
        access?: 'public' | 'session';
    }

    interface FastifyRequest {
        /** The caller. Both fields are empty on public routes. */
        userId: string;
        sessionTokenHash: string;
    }
}

export async function registerAccessControl(
    app: App,
    dependencies: AppDependencies,
): Promise<void> {
    // Counted per process: a shared counter would add a database write to every request.
    await app.register(rateLimit, { global: false });
    const countMemberRequest = app.createRateLimit({
        max: dependencies.settings.rateLimitPerMinute,
        timeWindow: '1 minute',
        keyGenerator: (request) => request.userId,
    });

    app.decorateRequest('userId', '');
    app.decorateRequest('sessionTokenHash', '');

    app.addHook('onRequest', async (request) => {
        const { access } = request.routeOptions.config;
        if (access === 'public') return;

        const session = await authenticateSession(dependencies, request.headers.authorization);
        request.userId = session.userId;
        request.sessionTokenHash = session.tokenHash;

        const usage = await countMemberRequest(request);
        if (!usage.isAllowed && usage.isExceeded) throw new RateLimitError(usage.ttlInSeconds);

        if (!session.hasProfile && access !== 'session') {
            throw new ApiError('profile_required', 'this route needs a profile; call POST /me');
        }
    });
}
