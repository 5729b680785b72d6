import type { ActivityItem } from '@pinfolk/contract';
import { sql } from 'kysely';
import { compileQuery, queryBuilder, type Bind } from '../db/compileQuery';
import type { QueryContext } from '../db/database';
import { isBeforeCursor, userSummaryJson } from '../db/expressions';
import { PAGE_ROW_LIMIT, type Cursor } from '../http/pagination';

export type ActivityEvent = Omit<ActivityItem, 'isUnread'>;

/** Activity is a view of likes, comments and friendships, so it follows their visibility. */
export interface ActivityRepository {
    /** Up to PAGE_ROW_LIMIT events by other members that precede `cursor`, newest first. */
    listEvents(viewerId: string, cursor: Cursor): Promise<ActivityEvent[]>;
}

const thumbnailKey = sql<
    string | null
>`(select thumbnail_key from posts where id = activity.post_id)`;

const selectPage = compileQuery((bind: Bind<Cursor & { viewerId: string }>) =>
    queryBuilder
        .selectFrom('activity')
        .innerJoin('users', 'users.id', 'activity.userId')
        .select(['activity.id', 'type', 'postId', 'text', 'activity.createdAt'])
        .select([userSummaryJson.as('user'), thumbnailKey.as('thumbnailKey')])
        .where('recipientId', '=', bind('viewerId'))
        .where('userId', '<>', bind('viewerId'))
        .where(isBeforeCursor('activity.createdAt', 'activity.id', bind))
        .orderBy('activity.createdAt', 'desc')
        .orderBy('activity.id', 'desc')
        .limit(sql.lit(PAGE_ROW_LIMIT)),
);

export function createActivityRepository({ queryAsViewer }: QueryContext): ActivityRepository {
    return {
        listEvents: (viewerId, cursor) =>
            queryAsViewer(viewerId, selectPage({ ...cursor, viewerId })),
    };
}
