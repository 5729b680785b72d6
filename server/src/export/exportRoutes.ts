import type { AppDependencies } from '../dependencies';
import type { App } from '../http/app';
import { exportMemberData } from './exportService';

export function registerExportRoutes(app: App, dependencies: AppDependencies): void {
    app.get('/me/export', {
        // Fastify's HEAD route would produce the whole archive and discard it.
        exposeHeadRoute: false,
        schema: { summary: "Download a ZIP of the caller's own data" },
        async handler({ userId }, reply) {
            const { body, byteLength } = await exportMemberData(dependencies, userId);
            return reply
                .type('application/zip')
                .header('content-disposition', 'attachment; filename="pinfolk-export.zip"')
                .header('content-length', byteLength)
                .send(body);
        },
    });
}
