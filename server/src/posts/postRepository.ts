import { sql } from 'kysely';
import type { QueryContext } from '../db/database';
import { matchAny } from '../db/expressions';
import type { PostRow } from '../db/tables';

type PostChanges = Partial<Omit<PostRow, 'id' | 'authorId' | 'createdAt'>>;

/** Ignores visibility; responses are read through VisiblePostRepository. */
export interface PostRepository {
    findById(id: string): Promise<Pick<PostRow, 'authorId' | 'audience' | 'state'> | undefined>;
    listIdsByAuthor(authorId: string): Promise<string[]>;
    /** Returns false if `post.id` is taken. */
    insert(post: PostRow): Promise<boolean>;
    update(ids: string[], changes: PostChanges): Promise<void>;
    setGroups(authorId: string, postIds: string[], groupIds: string[]): Promise<void>;
}

// `media` is stringified because pg would send a JavaScript array as a PostgreSQL array.
export function createPostRepository({ db }: QueryContext): PostRepository {
    return {
        findById: (id) =>
            db
                .selectFrom('posts')
                .select(['authorId', 'audience', 'state'])
                .where('id', '=', id)
                .executeTakeFirst(),
        async listIdsByAuthor(authorId) {
            const rows = await db
                .selectFrom('posts')
                .select('id')
                .where('authorId', '=', authorId)
                .execute();
            return rows.map((row) => row.id);
        },
        async insert(post) {
            const { numInsertedOrUpdatedRows } = await db
                .insertInto('posts')
                .values({ ...post, media: JSON.stringify(post.media) })
                .onConflict((conflict) => conflict.doNothing())
                .executeTakeFirstOrThrow();
            return numInsertedOrUpdatedRows === 1n;
        },
        async update(ids, { media, ...changes }) {
            await db
                .updateTable('posts')
                .set({ ...changes, media: media && JSON.stringify(media) })
                .where('id', '=', matchAny(ids))
                .execute();
        },
        async setGroups(authorId, postIds, groupIds) {
            await db.deleteFrom('postGroups').where('postId', '=', matchAny(postIds)).execute();
            await sql`
                insert into post_groups (post_id, group_id, author_id)
                select post_id, group_id, ${authorId}
                from unnest(${postIds}::uuid[]) post_id, unnest(${groupIds}::uuid[]) group_id
            `.execute(db);
        },
    };
}
