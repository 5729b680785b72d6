import cors from '@fastify/cors';
import helmet from 'helmet';
import type { AppSettings } from '../dependencies';
import type { App } from './app';

const PREFLIGHT_MAX_AGE_SECONDS = 600;

// Built once here; @fastify/helmet would rebuild the middleware on every request.
const setSecurityHeaders = helmet({
    contentSecurityPolicy: {
        useDefaults: false,
        directives: {
            defaultSrc: ["'none'"],
            frameAncestors: ["'none'"],
            // For the invite page, the only HTML.
            styleSrc: ["'unsafe-inline'"],
        },
    },
    xFrameOptions: { action: 'deny' },
});

export function registerResponseHeaders(app: App, { corsOrigins }: AppSettings): void {
    app.addHook('onRequest', (request, reply, done) => {
        reply.header('cache-control', 'no-store');
        setSecurityHeaders(request.raw, reply.raw, () => done());
    });

    if (corsOrigins.length > 0) {
        app.register(cors, {
            origin: corsOrigins,
            methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
            exposedHeaders: ['retry-after'],
            maxAge: PREFLIGHT_MAX_AGE_SECONDS,
        });
    }
}
