import { sql } from 'kysely';
import { expect, inject, onTestFinished, test } from 'vitest';
import { connectDatabase } from '../../server/src/db/database';
import { migrateDatabase } from '../../server/src/db/migrate';
import { createTestDatabase } from '../support/testDatabase';

async function createDatabase(templateName?: string) {
    const database = await createTestDatabase(templateName);
    onTestFinished(database.drop);
    return database;
}

test('simultaneous startups apply each migration once', async () => {
    const database = await createDatabase();

    await Promise.all(Array.from({ length: 4 }, () => migrateDatabase(database.url)));

    const rows = await database.query('select name from kysely_migration order by name');
    expect(rows).toEqual([{ name: '001-tables' }, { name: '002-row-level-security' }]);
});

test('startup fails when row-level security is disabled on a table', async () => {
    const database = await createDatabase(inject('templateDatabaseName'));

    await database.query('alter table media disable row level security');

    await expect(connectDatabase(database.url)).rejects.toThrow(/row-level security .* media/);
});

test.each(['2026-07-01T23:59:59.000Z', '2026-07-01T23:59:59.100Z', '2026-07-01T23:59:59.001Z'])(
    "%s is read back unchanged, whatever the database's time zone and date style",
    async (timestamp) => {
        const database = await createDatabase(inject('templateDatabaseName'));
        await database.query(`
            alter database ${database.name} set timezone = 'Asia/Kolkata';
            alter database ${database.name} set datestyle = 'German'`);
        const { db, close } = await connectDatabase(database.url);
        onTestFinished(close);

        const { rows } = await sql`select ${timestamp}::timestamptz as timestamp`.execute(db);

        expect(rows).toEqual([{ timestamp }]);
    },
);
