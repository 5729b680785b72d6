import { randomUUID } from 'node:crypto';
import { Kysely, PostgresDialect, sql, type CompiledQuery, type PostgresPoolClient } from 'kysely';
import { camelCasePlugin } from './compileQuery';
import { Connection } from './connection';
import { migrateDatabase } from './migrate';
import { createPool } from './pool';
import { queryAsViewer, VIEWER_ROLE } from './queryAsViewer';
import type { Tables } from './tables';

const POOL_SIZE = 10;
const QUERY_TIMEOUT_MS = 30_000;

export interface QueryContext {
    /** Runs as the table owner: for writes, and for reads of the caller's own data. */
    db: Kysely<Tables>;
    /** For every read of another member's data. */
    queryAsViewer<Row>(viewerId: string, query: CompiledQuery<Row>): Promise<Row[]>;
}

export interface Database extends QueryContext {
    close(): Promise<void>;
}

/** Migrates the database, opens the pool and asserts that row-level security is active. */
export async function connectDatabase(databaseUrl: string): Promise<Database> {
    await migrateDatabase(databaseUrl);

    const pool = createPool({
        connectionString: databaseUrl,
        max: POOL_SIZE,
        pipeline: true,
        query_timeout: QUERY_TIMEOUT_MS,
    });
    const dialect = new PostgresDialect({
        pool: {
            // Connection lacks the overload of `query` for cursors, which pipelining rules out.
            connect: async () => (await Connection.acquire(pool)) as unknown as PostgresPoolClient,
            end: () => pool.end(),
        },
    });
    const database: Database = {
        db: new Kysely({ dialect, plugins: [camelCasePlugin] }),
        queryAsViewer: (viewerId, query) => queryAsViewer(pool, viewerId, query),
        close: () => pool.end(),
    };

    try {
        await assertRowSecurityActive(database);
    } catch (error) {
        await database.close();
        throw error;
    }
    return database;
}

async function assertRowSecurityActive(context: QueryContext): Promise<void> {
    const query = sql<{ tableName: string }>`
        select relname as table_name from pg_class
        where relnamespace = 'public'::regnamespace and relkind = 'r'
            and has_any_column_privilege(oid, 'select') and not row_security_active(oid)`;
    const rows = await context.queryAsViewer(randomUUID(), query.compile(context.db));
    if (rows.length > 0) {
        const tableNames = rows.map((row) => row.tableName).join(', ');
        throw new Error(`row-level security is inactive for ${VIEWER_ROLE} on: ${tableNames}`);
    }
}
