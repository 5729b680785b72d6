import { createReportBodySchema } from '@pinfolk/contract';
import type { AppDependencies } from '../dependencies';
import { NO_CONTENT, type App } from '../http/app';
import { reportPost } from './reportService';

export function registerReportRoutes(app: App, dependencies: AppDependencies): void {
    app.post('/reports', {
        schema: { summary: 'Report a post', body: createReportBodySchema, response: NO_CONTENT },
        async handler({ userId, body }, reply) {
            await reportPost(dependencies, userId, body);
            return reply.code(204).send();
        },
    });
}
