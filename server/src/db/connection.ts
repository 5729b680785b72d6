import pg from 'pg';
import { ApiError } from '../errors';

/** SQLSTATE classes: connection, transaction rollback, resources, operator, system; read-only. */
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57|58|25006)/;

/** Bounded as long as lists are passed as one array parameter, never expanded into the SQL. */
const statementNameBySql = new Map<string, string>();

function getStatementName(sql: string): string {
    let name = statementNameBySql.get(sql);
    if (name === undefined) {
        name = `statement_${statementNameBySql.size}`;
        statementNameBySql.set(sql, name);
    }
    return name;
}

function isTransientError(error: unknown): boolean {
    if (!(error instanceof pg.DatabaseError)) return true;
    return TRANSIENT_SQLSTATE_PATTERN.test(error.code ?? '');
}

function throwUnavailableError(cause: unknown): never {
    throw new ApiError('database_unavailable', 'the database is unavailable', { cause });
}

/** A pooled connection that prepares each statement once and reports outages as 503. */
export class Connection {
    private isBroken = false;

    private constructor(private readonly client: pg.PoolClient) {}

    static async acquire(pool: pg.Pool): Promise<Connection> {
        return new Connection(await pool.connect().catch(throwUnavailableError));
    }

    async query(sql: string, parameters: readonly unknown[] = []): Promise<pg.QueryResult> {
        try {
            const name = getStatementName(sql);
            return await this.client.query({ name, text: sql, values: [...parameters] });
        } catch (error) {
            if (!isTransientError(error)) throw error;
            this.isBroken = true;
            throwUnavailableError(error);
        }
    }

    release(): void {
        this.client.release(this.isBroken);
    }
}
