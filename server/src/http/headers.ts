import helmet from 'helmet';
import type { App } from './app';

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

export function registerResponseHeaders(app: App): void {
    app.addHook('onRequest', (request, reply, done) => {
        reply.header('cache-control', 'no-store');
        setSecurityHeaders(request.raw, reply.raw, () => done());
    });
}
