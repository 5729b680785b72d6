import { Kysely, Migrator, PostgresDialect, type Migration } from 'kysely';
import { createTables } from './migrations/001-tables';
import { enableRowLevelSecurity } from './migrations/002-row-level-security';
import { createPool } from './pool';

/** Applied in key order. A released migration never changes; append a new one. */
const MIGRATIONS: Record<string, Migration> = {
    '001-tables': { up: createTables },
    '002-row-level-security': { up: enableRowLevelSecurity },
};

/** Runs in one transaction under an advisory lock, so simultaneous startups migrate once. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
    const pool = createPool({ connectionString: databaseUrl, max: 1 });
    const db = new Kysely<unknown>({ dialect: new PostgresDialect({ pool }) });
    const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
    const { error } = await migrator.migrateToLatest();
    await db.destroy();
    if (error) {
        // A refused connection to `localhost` is an AggregateError with a code and no message.
        const { message, code } = error as NodeJS.ErrnoException;
        throw new Error(`cannot open the database at DATABASE_URL: ${message || code}`, {
            cause: error,
        });
    }
}
