import type { TestProject } from 'vitest/node';
import { migrateDatabase } from '../../server/src/db/migrate';
import { createTestDatabase } from './testDatabase';

declare module 'vitest' {
    export interface ProvidedContext {
        /** Undefined in the projects that run without PostgreSQL. */
        templateDatabaseName?: string;
    }
}

/** Vitest's global setup: migrates one database, which each test file clones. */
export async function setup(project: TestProject) {
    const database = await createTestDatabase();
    try {
        await migrateDatabase(database.url);
    } catch (error) {
        await database.drop();
        throw error;
    }
    project.provide('templateDatabaseName', database.name);
    return database.drop;
}
