import { mkdir } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import closeWithGrace from 'close-with-grace';
import { createSmtpMailer } from './auth/mailer';
import { buildApp } from './buildApp';
import { systemClock } from './clock';
import { parseConfig, type Config, type StorageConfig } from './config';
import { connectDatabase } from './db/database';
import type { AppDependencies } from './dependencies';
import { loadGeonamesGeocoder } from './geo/geonames/geonamesGeocoder';
import { createDirectoryStorage } from './media/storage/directoryStorage';
import type { MediaStorage } from './media/storage/mediaStorage';
import { startPurgeJob } from './purge/purgeJob';
import { createPostgresRepositories } from './repositories';

const SHUTDOWN_TIMEOUT_MS = 25_000;

async function createMediaStorage(config: StorageConfig): Promise<MediaStorage> {
    if ('directory' in config) {
        await mkdir(config.directory, { recursive: true, mode: 0o700 }).catch((cause: Error) => {
            throw new Error(`cannot create MEDIA_DIRECTORY: ${cause.message}`, { cause });
        });
        return createDirectoryStorage(config.directory);
    }
    // Imported on demand, because the S3 SDK adds to startup time and memory.
    const { createS3Storage } = await import('./media/storage/s3Storage');
    return createS3Storage(config);
}

async function startServer(config: Config): Promise<void> {
    const database = await connectDatabase(config.databaseUrl);
    const dependencies: AppDependencies = {
        repositories: createPostgresRepositories(database),
        mediaStorage: await createMediaStorage(config.storage),
        mailer: createSmtpMailer(config.smtpUrl, config.mailFrom),
        geocoder: await loadGeonamesGeocoder(),
        clock: systemClock,
        settings: config.settings,
        temporaryDirectory: tmpdir(),
        logStream: process.stdout,
    };

    const app = buildApp(dependencies);
    // Closing the server leaves a busy keep-alive connection open after its response.
    app.addHook('onResponse', async () => {
        if (!app.server.listening) app.server.closeIdleConnections();
    });

    const stopPurgeJob = startPurgeJob(dependencies, app.log);
    closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: app.log }, async ({ err, signal }) => {
        if (err) app.log.fatal({ err }, 'uncaught error');
        app.log.info({ signal }, 'shutting down');
        await Promise.all([app.close(), stopPurgeJob()]);
        await database.close();
    });
    await app.listen({ host: config.host, port: config.port });
}

try {
    await startServer(parseConfig(process.env));
} catch (error) {
    console.error(`Startup failed: ${error instanceof Error ? error.message : error}`);
    process.exit(1);
}
