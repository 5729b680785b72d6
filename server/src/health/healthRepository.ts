import { sql } from 'kysely';
import type { QueryContext } from '../db/database';

export interface HealthRepository {
    checkConnection(): Promise<void>;
}

export function createHealthRepository({ db }: QueryContext): HealthRepository {
    return {
        async checkConnection() {
            await sql`select 1`.execute(db);
        },
    };
}
