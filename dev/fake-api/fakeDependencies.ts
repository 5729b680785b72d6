import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { systemClock } from '../../server/src/clock';
import type { AppDependencies, AppSettings } from '../../server/src/dependencies';
import { createDirectoryStorage } from '../../server/src/media/storage/directoryStorage';
import { createMemoryRepositories } from './memoryRepositories';
import { MemoryStore } from './memoryStore';

const DEVELOPMENT_SETTINGS: AppSettings = {
    authSecret: 'development-secret-of-the-fake-api',
    publicUrl: 'http://localhost:3000',
    trustedProxies: [],
    // Seeding and tests act as many members from one address.
    rateLimitPerMinute: 1_000_000,
    authRateLimitPerMinute: 1_000_000,
};

export interface FakeDependencyOptions
    extends
        Pick<AppDependencies, 'mailer' | 'geocoder'>,
        Partial<Pick<AppDependencies, 'repositories' | 'mediaStorage' | 'clock' | 'logStream'>> {
    settings?: Partial<AppSettings>;
}

interface FakeDependencies extends AppDependencies {
    removeFiles(): Promise<void>;
}

/** The argument of `buildApp` for the fake API: rows in memory, media in a temporary directory. */
export async function createFakeDependencies(
    options: FakeDependencyOptions,
): Promise<FakeDependencies> {
    const rootDirectory = await mkdtemp(join(tmpdir(), 'pinfolk-fake-api-'));
    const temporaryDirectory = join(rootDirectory, 'uploads');
    await mkdir(temporaryDirectory);

    return {
        repositories: createMemoryRepositories(new MemoryStore()),
        mediaStorage: createDirectoryStorage(join(rootDirectory, 'media')),
        clock: systemClock,
        ...options,
        settings: { ...DEVELOPMENT_SETTINGS, ...options.settings },
        temporaryDirectory,
        removeFiles: () => rm(rootDirectory, { recursive: true, force: true }),
    };
}
