import pg from 'pg';
import type { Timestamp } from './tables';

const CONNECTION_TIMEOUT_MS = 10_000;
/** A new connection must plan each statement again, which the default of 10 s would make common. */
const IDLE_TIMEOUT_MS = 10 * 60_000;

const SESSION_SETTINGS_SQL = `
    set search_path = public; set timezone = 'UTC'; set datestyle = 'ISO'; set jit = off`;

/** Converts `2027-01-08 04:14:59.12+00` without constructing a Date for each value. */
function parseUtcTimestamp(text: string): Timestamp {
    const milliseconds = text.slice(20, -3).padEnd(3, '0');
    return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
}

/**
 * A dropped connection rejects its pending queries and the pool replaces it, but its `error` event
 * would end the process if it had no listener.
 */
function ignoreConnectionError(): void {}

/** `setupSql` runs once on each new connection. */
export function createPool(config: pg.PoolConfig, setupSql = ''): pg.Pool {
    const types = new pg.TypeOverrides();
    types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, parseUtcTimestamp);
    types.setTypeParser(pg.types.builtins.INT8, Number);

    const pool = new pg.Pool({
        application_name: 'pinfolk',
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
        idleTimeoutMillis: IDLE_TIMEOUT_MS,
        keepAlive: true,
        types,
        async onConnect(client) {
            client.on('error', ignoreConnectionError);
            await client.query(`${SESSION_SETTINGS_SQL}; ${setupSql}`);
        },
        ...config,
    });
    return pool.on('error', ignoreConnectionError);
}
