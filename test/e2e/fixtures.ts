import { previewTest } from '../playwright/previewTest';
import { startServerProcess } from '../support/serverProcess';
import { startSmtpServer } from '../support/smtpServer';
import { createTestDatabase, type TestDatabase } from '../support/testDatabase';

export { expect } from '@playwright/test';

interface WorkerFixtures {
    database: TestDatabase;
    smtpServer: Awaited<ReturnType<typeof startSmtpServer>>;
    serverUrl: string;
}

/** Each worker runs the built server on its own database. Tests create their own members. */
export const test = previewTest.extend<object, WorkerFixtures>({
    database: [
        // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
        async ({}, runTests) => {
            const database = await createTestDatabase();
            await runTests(database);
            await database.drop();
        },
        { scope: 'worker' },
    ],
    smtpServer: [
        // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
        async ({}, runTests) => {
            const smtpServer = await startSmtpServer();
            await runTests(smtpServer);
            await smtpServer.close();
        },
        { scope: 'worker' },
    ],
    serverUrl: [
        async ({ database, smtpServer }, runTests) => {
            const variables = {
                DATABASE_URL: database.url,
                SMTP_URL: smtpServer.url,
                // Every member of every test signs in from the same address.
                AUTH_RATE_LIMIT_PER_MINUTE: '10000',
            };
            const server = await startServerProcess(variables, ['server/dist/main.js']);
            await runTests(server.url);
            await server.stop();
        },
        { scope: 'worker' },
    ],
    api: ({ serverUrl, smtpServer }, runTest) =>
        runTest({ url: serverUrl, readSignInCode: smtpServer.readSignInCode }),
});
