import pg from 'pg';
import { expect, onTestFinished } from 'vitest';
import type { TestDatabase } from './testDatabase';

/** The queries that wait for this connection, or for another query that does. */
const SELECT_BLOCKED_QUERIES_SQL = `
    with recursive blockers (pid) as (
        select pg_backend_pid()
        union
        select pg_locks.pid from pg_locks, blockers
        where not granted and blockers.pid = any(pg_blocking_pids(pg_locks.pid))
    )
    select from blockers where pid <> pg_backend_pid()`;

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

    async function countBlockedQueries() {
        return (await client.query(SELECT_BLOCKED_QUERIES_SQL)).rowCount;
    }

    return {
        async waitForBlockedQueries(queryCount = 1) {
            await expect.poll(countBlockedQueries).toBeGreaterThanOrEqual(queryCount);
        },
        release: () => client.query('rollback'),
    };
}
