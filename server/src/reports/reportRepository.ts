import type { QueryContext } from '../db/database';
import type { ReportRow } from '../db/tables';

export interface ReportRepository {
    /** Does nothing if the reporter has already reported the post. */
    insert(report: ReportRow): Promise<void>;
}

export function createReportRepository({ db }: QueryContext): ReportRepository {
    return {
        async insert(report) {
            await db
                .insertInto('reports')
                .values(report)
                .onConflict((conflict) => conflict.doNothing())
                .execute();
        },
    };
}
