import type { AppDependencies } from '../dependencies';
import { NO_CONTENT, type App } from '../http/app';

export function registerHealthRoutes(app: App, { repositories }: AppDependencies): void {
    app.get('/health', {
        config: { access: 'public' },
        schema: { summary: 'Check that the process answers', response: NO_CONTENT },
        handler: async (_request, reply) => reply.code(204).send(),
    });

    app.get('/ready', {
        config: { access: 'public' },
        schema: { summary: 'Check that the database answers', response: NO_CONTENT },
        async handler(_request, reply) {
            await repositories.health.checkConnection();
            return reply.code(204).send();
        },
    });
}
