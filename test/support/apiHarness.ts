import type { HTTPMethods, RouteOptions } from 'fastify';
import { afterAll, inject, onTestFinished } from 'vitest';
import {
    createFakeDependencies,
    type FakeDependencyOptions,
} from '../../dev/fake-api/fakeDependencies';
import { createMemoryRepositories } from '../../dev/fake-api/memoryRepositories';
import { MemoryStore } from '../../dev/fake-api/memoryStore';
import { createMemoryMailer } from '../../dev/memoryMailer';
import { buildApp } from '../../server/src/buildApp';
import { connectDatabase } from '../../server/src/db/database';
import { createPostgresRepositories } from '../../server/src/repositories';
import { createFakeClock } from '../fakes/clock';
import { createFakeGeocoder } from '../fakes/geocoder';
import type { Account } from './factories';
import { createTestDatabase, type TestDatabase } from './testDatabase';

type ApiOptions = Partial<Omit<FakeDependencyOptions, 'clock'>>;
type TableName = keyof MemoryStore;

async function startApi(options: ApiOptions) {
    const clock = createFakeClock();
    const mailer = createMemoryMailer();
    const geocoder = createFakeGeocoder();
    const dependencies = await createFakeDependencies({ mailer, geocoder, clock, ...options });

    const app = buildApp(dependencies);
    const routes: RouteOptions[] = [];
    app.addHook('onRoute', (route) => {
        routes.push(route);
    });

    return {
        url: await app.listen({ host: '127.0.0.1', port: 0 }),
        readSignInCode: mailer.readSignInCode,
        app,
        routes,
        clock,
        dependencies,
        /** Like an account's `send`, without the cost of `fetch`: for tests with thousands of requests. */
        async injectRequest({ token }: Account, method: HTTPMethods, url: string, body?: unknown) {
            const headers = {
                authorization: `Bearer ${token}`,
                ...(body !== undefined && { 'content-type': 'application/json' }),
            };
            const response = await app.inject({ method, url, headers, body: JSON.stringify(body) });
            const isJson = response.headers['content-type']?.includes('json');
            return { status: response.statusCode, body: isJson ? response.json() : response.body };
        },
        async close() {
            app.server.closeAllConnections();
            await app.close();
            await dependencies.removeFiles();
        },
    };
}

/** An API for the current test alone. Pass another API's `repositories` to share its data. */
export async function startApiForTest(options: ApiOptions = {}) {
    const api = await startApi(options);
    onTestFinished(api.close);
    return api;
}

async function setUpMemoryApi(options: ApiOptions) {
    const store = new MemoryStore();
    const api = await startApi({ repositories: createMemoryRepositories(store), ...options });
    afterAll(api.close);
    return {
        ...api,
        readRows: async (tableName: TableName): Promise<any[]> => store[tableName].filter({}),
    };
}

/** For the tests in test/postgres, which also run SQL through `database`. */
export async function setUpPostgresApi(options: ApiOptions = {}, customDatabase?: TestDatabase) {
    const database = customDatabase ?? (await createTestDatabase(inject('templateDatabaseName')));
    await database.query(`alter database ${database.name} set synchronous_commit = off`);
    const connection = await connectDatabase(database.url);
    const api = await startApi({
        repositories: createPostgresRepositories(connection),
        ...options,
    });
    afterAll(async () => {
        await api.close();
        await connection.close();
        await database.drop();
    });
    return {
        ...api,
        database,
        queryAsViewer: connection.queryAsViewer,
        readRows: (tableName: TableName): Promise<any[]> =>
            connection.db.selectFrom(tableName).selectAll().execute(),
    };
}

/** One API for a test file, on PostgreSQL or in memory according to the Vitest project. */
export function setUpApi(options: ApiOptions = {}) {
    return inject('templateDatabaseName') ? setUpPostgresApi(options) : setUpMemoryApi(options);
}

export type TestApi = Awaited<ReturnType<typeof setUpApi>>;
