import { randomUUID } from 'node:crypto';
import { Kysely, PostgresDialect, sql, type CompiledQuery, type PostgresPoolClient } from 'kysely';
import { camelCasePlugin } from './compileQuery';
import { Connection } from './connection';
import { migrateDatabase } from './migrate';
import { createPool } from './pool';
import { createViewerPool, queryAsViewer, VIEWER_ROLE } from './queryAsViewer';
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

/** Migrates the database, opens both pools and asserts that row-level security is active. */
export async function connectDatabase(databaseUrl: string): Promise<Database> {
    await migrateDatabase(databaseUrl);

    const config = {
        connectionString: databaseUrl,
        max: POOL_SIZE,
        query_timeout: QUERY_TIMEOUT_MS,
    };
    const ownerPool = createPool(config);
    const viewerPool = createViewerPool(config);
    const dialect = new PostgresDialect({
        pool: {
            // Connection lacks the overload of `query` for cursors, which no repository uses.
            connect: async () =>
                (await Connection.acquire(ownerPool)) as unknown as PostgresPoolClient,
            end: () => ownerPool.end(),
        },
    });
    const database: Database = {
        db: new Kysely({ dialect, plugins: [camelCasePlugin] }),
        queryAsViewer: (viewerId, query) => queryAsViewer(viewerPool, viewerId, query),
        async close() {
            await Promise.all([ownerPool.end(), viewerPool.end()]);
        },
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
