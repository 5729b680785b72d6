import type { UserSummary } from '@pinfolk/contract';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Cursor } from '../http/pagination';
import type { Bind } from './compileQuery';

/** The viewer of `queryAsViewer`. The subquery is evaluated once per statement. */
export const currentViewerId = sql<string>`(select current_viewer_id())`;

/** Needs `users` in the query's FROM clause. */
export const userSummaryJson = sql<UserSummary>`json_build_object(
    'id', users.id, 'displayName', users.display_name, 'avatarKey', users.avatar_key)`;

/** The right operand of `= any(...)`. Unlike `in`, its SQL is the same for any list length. */
export function matchAny(values: string[] | Expression<string[]>): RawBuilder<string> {
    return sql`any(${values})`;
}

export function isBeforeCursor(
    timestampColumn: string,
    idColumn: string,
    bind: Bind<Cursor>,
): RawBuilder<boolean> {
    return sql`(${sql.ref(timestampColumn)}, ${sql.ref(idColumn)})
        < (${bind('createdAt')}, ${bind('id')})`;
}
