import pg from 'pg';
import { expect, onTestFinished } from 'vitest';
import type { TestDatabase } from './testDatabase';

/** Holds a lock on a table, so that a test can act while a request waits for it. */
export async function lockTable(
    database: TestDatabase,
    tableName: string,
    mode = 'access exclusive',
) {
    const client = new pg.Client(database.url);
    await client.connect();
    onTestFinished(() => client.end());
    await client.query(`begin; lock table ${tableName} in ${mode} mode`);

    async function countBlockedLocks() {
        const text = 'select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))';
        return (await client.query(text)).rowCount;
    }

    return {
        async waitForBlockedQuery() {
            await expect.poll(countBlockedLocks, { timeout: 10_000 }).toBeGreaterThan(0);
        },
        release: () => client.query('rollback'),
    };
}
