import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

/** A worker opens about 21 connections, and PostgreSQL's default `max_connections` is 100. */
const MAX_WORKER_COUNT = 4;

// With `extends: true`, each project would inherit `maxWorkers` and ignore `--maxWorkers`.
const PROJECT_OPTIONS = {
    // Tests share no module state, and loading the server again for each file takes a second.
    isolate: false,
    restoreMocks: true,
    testTimeout: 240_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 25_000 } },
};

export default defineConfig({
    test: {
        maxWorkers: Math.min(MAX_WORKER_COUNT, availableParallelism()),
        projects: [
            {
                test: {
                    ...PROJECT_OPTIONS,
                    name: 'unit',
                    include: [
                        '{contract,server}/{src,scripts}/**/*.test.ts',
                        'dev/openapi/*.test.ts',
                    ],
                },
            },
            { test: { ...PROJECT_OPTIONS, name: 'memory', include: ['test/api/**/*.test.ts'] } },
            {
                test: {
                    ...PROJECT_OPTIONS,
                    name: 'postgres',
                    include: ['test/{api,postgres}/**/*.test.ts'],
                    globalSetup: 'test/support/templateDatabase.ts',
                },
            },
        ],
    },
});
