import { randomBytes } from 'node:crypto';
import pg from 'pg';

const SERVER_URL =
    process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/postgres';

/** Runs `text` on a connection of its own, and returns the rows of its last statement. */
export async function runSql(databaseUrl: string, text: string, values?: unknown[]) {
    const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5_000 });
    await client.connect().catch((cause) => {
        throw new Error('cannot connect to the PostgreSQL server at DATABASE_URL', { cause });
    });
    try {
        const results = [await client.query(text, values)].flat();
        return results.at(-1)!.rows;
    } finally {
        await client.end();
    }
}

export function runServerSql(text: string) {
    return runSql(SERVER_URL, text);
}

export function getDatabaseUrl(name: string) {
    const url = new URL(SERVER_URL);
    url.pathname = name;
    return url.href;
}

export function createUniqueIdentifier() {
    return `pinfolk_test_${randomBytes(6).toString('hex')}`;
}

/** By default the database is empty. */
export async function createTestDatabase(templateName = 'template0') {
    const name = createUniqueIdentifier();
    await runServerSql(`create database ${name} template ${templateName} encoding 'UTF8'`);
    const url = getDatabaseUrl(name);
    return {
        name,
        url,
        query: (text: string, values?: unknown[]) => runSql(url, text, values),
        async drop() {
            await runServerSql(`drop database ${name} with (force)`);
        },
    };
}

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;
