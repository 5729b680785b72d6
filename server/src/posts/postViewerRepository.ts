import { sql, type RawBuilder } from 'kysely';
import type { QueryContext } from '../db/database';

/** The rows that a change can affect. An omitted list matches everything. */
export interface RecomputeScope {
    authorIds: string[];
    postIds?: string[];
    viewerIds?: string[];
}

export interface PostViewerRepository {
    /** Includes the author. */
    listViewerIds(postId: string): Promise<string[]>;
    hasViewer(postId: string, viewerId: string): Promise<boolean>;
    /**
     * The only method that grants access. Call it in the transaction that changed a post,
     * friendship or group, which must hold the user lock of every author in `scope`.
     */
    recomputeAllowedViewers(scope: RecomputeScope): Promise<void>;
    /** For account deletion, where a diff of millions of rows would exceed the query timeout. */
    deleteByAuthor(authorId: string): Promise<void>;
}

function buildScopeCondition({
    authorIds,
    postIds,
    viewerIds,
}: RecomputeScope): RawBuilder<unknown> {
    const conditions = [sql`author_id = any(${authorIds})`];
    if (postIds) conditions.push(sql`post_id = any(${postIds})`);
    if (viewerIds) conditions.push(sql`viewer_id = any(${viewerIds})`);
    return sql.join(conditions, sql` and `);
}

/** The visibility rule. Group members are always friends, by their foreign key. */
const allowedViewers = sql`
    select author_id as viewer_id, created_at as post_created_at, id as post_id, author_id
    from posts
    where state = 'published'
    union all
    select friend_id, created_at, posts.id, author_id
    from posts join friendships on user_id = author_id
    where state = 'published' and audience = 'all'
    union all
    select member_id, created_at, id, posts.author_id
    from posts join post_groups on post_id = id join group_members using (group_id)
    where state = 'published' and audience = 'groups'`;

export function createPostViewerRepository({ db }: QueryContext): PostViewerRepository {
    async function listViewerIds(filter: { postId: string; viewerId?: string }): Promise<string[]> {
        const rows = await db
            .selectFrom('postViewers')
            .select('viewerId')
            .where(({ and }) => and(filter))
            .orderBy('viewerId')
            .execute();
        return rows.map((row) => row.viewerId);
    }

    return {
        listViewerIds: (postId) => listViewerIds({ postId }),
        hasViewer: async (postId, viewerId) =>
            (await listViewerIds({ postId, viewerId })).length > 0,
        async deleteByAuthor(authorId) {
            await db.deleteFrom('postViewers').where('authorId', '=', authorId).execute();
        },
        async recomputeAllowedViewers(scope) {
            const isInScope = buildScopeCondition(scope);
            await sql`
                with expected as (
                    select * from (${allowedViewers}) allowed_viewers where ${isInScope}
                ), revoked as (
                    delete from post_viewers where (post_id, viewer_id) in (
                        select post_id, viewer_id from post_viewers where ${isInScope}
                        except
                        select post_id, viewer_id from expected
                    )
                )
                insert into post_viewers (viewer_id, post_created_at, post_id, author_id)
                select * from expected
                on conflict do nothing`.execute(db);
        },
    };
}
