import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { resolve } from 'node:path';
import cors from 'cors';
import { ensureCityIndex } from '../../server/scripts/cityIndex/compileCityIndex';
import { buildApp } from '../../server/src/buildApp';
import { connectDatabase } from '../../server/src/db/database';
import type { AppDependencies } from '../../server/src/dependencies';
import { loadGeonamesGeocoder } from '../../server/src/geo/geonames/geonamesGeocoder';
import { createDirectoryStorage } from '../../server/src/media/storage/directoryStorage';
import { startPurgeJob } from '../../server/src/purge/purgeJob';
import { createPostgresRepositories } from '../../server/src/repositories';
import { createFakeDependencies } from '../fake-api/fakeDependencies';
import { API_PORT, PREVIEW_PORT } from '../ports';
import { registerCleanup } from './cleanup';
import type { HostConfig } from './hostConfig';

export const MEDIA_DIRECTORY = '.data/media';
const ERROR_LOG_LEVEL = 50;
const PREFLIGHT_MAX_AGE_SECONDS = 600;

async function printSignInCode(email: string, code: string): Promise<void> {
    console.log(`Sign-in code for ${email}: ${code}`);
}

function printErrorLog(line: string): void {
    const entry = JSON.parse(line);
    if (entry.level >= ERROR_LOG_LEVEL) console.error('[api]', entry);
}

async function openPersistentStorage(
    databaseUrl: string,
): Promise<Pick<AppDependencies, 'repositories' | 'mediaStorage'>> {
    const database = await connectDatabase(databaseUrl);
    registerCleanup(database.close);
    return {
        repositories: createPostgresRepositories(database),
        mediaStorage: createDirectoryStorage(resolve(MEDIA_DIRECTORY)),
    };
}

export async function createDevelopmentDependencies(
    { apiUrl }: HostConfig,
    databaseUrl: string | undefined,
): Promise<AppDependencies> {
    const storage = databaseUrl ? await openPersistentStorage(databaseUrl) : {};
    await ensureCityIndex();
    const dependencies = await createFakeDependencies({
        ...storage,
        geocoder: await loadGeonamesGeocoder(),
        mailer: { sendSignInCode: printSignInCode },
        logStream: { write: printErrorLog },
        settings: {
            // Each start signs the demo members in. A new secret resets their hourly limit of codes.
            authSecret: randomUUID(),
            publicUrl: apiUrl,
        },
    });
    registerCleanup(dependencies.removeFiles);
    return dependencies;
}

/** Serves the API with the CORS headers that the preview needs and a phone does not. */
export async function startDevelopmentApi(
    dependencies: AppDependencies,
    { listenAddress, publicHost }: HostConfig,
): Promise<void> {
    const app = buildApp(dependencies);
    await app.ready();
    registerCleanup(() => app.close());
    registerCleanup(startPurgeJob(dependencies, app.log));

    const applyCors = cors({
        origin: ['localhost', '127.0.0.1', publicHost].map(
            (host) => `http://${host}:${PREVIEW_PORT}`,
        ),
        exposedHeaders: ['retry-after'],
        maxAge: PREFLIGHT_MAX_AGE_SECONDS,
    });
    const server = createServer((request, response) =>
        applyCors(request, response, () => app.routing(request, response)),
    );
    await once(server.listen(API_PORT, listenAddress), 'listening');
    registerCleanup(() => server.close().closeAllConnections());
}
