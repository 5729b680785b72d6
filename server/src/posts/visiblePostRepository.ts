import type { Post } from '@pinfolk/contract';
import { sql } from 'kysely';
import { compileQuery, queryBuilder, type Bind } from '../db/compileQuery';
import type { QueryContext } from '../db/database';
import { currentViewerId, isBeforeCursor, userSummaryJson } from '../db/expressions';
import type { Timestamp } from '../db/tables';
import { PAGE_ROW_LIMIT, type Cursor } from '../http/pagination';

/** `groupIds` is empty unless the viewer is the author. */
export type VisiblePost = Required<Omit<Post, 'allowedViewerIds'>>;

interface CityFilter {
    cityKey: string;
    minCreatedAt: Timestamp;
}

/** Lists hold up to PAGE_ROW_LIMIT posts that precede `cursor`, newest first. */
export interface VisiblePostRepository {
    findById(viewerId: string, postId: string): Promise<VisiblePost | undefined>;
    listAll(viewerId: string, cursor: Cursor): Promise<VisiblePost[]>;
    listByAuthor(viewerId: string, authorId: string, cursor: Cursor): Promise<VisiblePost[]>;
    listByCity(viewerId: string, filter: CityFilter, cursor: Cursor): Promise<VisiblePost[]>;
    countByAuthor(
        viewerId: string,
        authorId: string,
    ): Promise<{ postCount: number; cityCount: number }>;
}

/**
 * Starts from post_viewers, whose indexes hold each viewer's posts in order. The join uses the
 * author's index, which holds the city and the pin; with `=` for the id it would use the primary key.
 */
export const viewerPostQuery = queryBuilder
    .selectFrom('postViewers')
    .innerJoin('posts', (join) =>
        join
            .onRef('posts.authorId', '=', 'postViewers.authorId')
            .onRef('posts.createdAt', '=', 'postCreatedAt')
            .onRef('posts.id', 'is not distinct from', 'postId'),
    )
    .where('viewerId', '=', currentViewerId);

const likeSummary = sql<Pick<Post, 'likeCount' | 'isLikedByViewer'>>`(
    select count(*) as like_count,
        count(*) filter (where user_id = ${currentViewerId}) > 0 as is_liked_by_viewer
    from likes where post_id = posts.id)`;

// Row-level security limits each subquery to the rows that the viewer may see.
const postQuery = viewerPostQuery
    .crossJoinLateral(likeSummary.as('likeSummary'))
    .select([
        'posts.id',
        'posts.authorId',
        'caption',
        'media',
        'place',
        'audience',
        'state',
        'createdAt',
        'updatedAt',
        'likeCount',
        'isLikedByViewer',
        sql<Post['author']>`(select ${userSummaryJson} from users where id = posts.author_id)`.as(
            'author',
        ),
        sql<string[]>`array(select group_id from post_groups where post_id = posts.id)`.as(
            'groupIds',
        ),
        sql<number>`(select count(*) from comments where post_id = posts.id)`.as('commentCount'),
    ]);

function buildPageQuery(bind: Bind<Cursor>): typeof postQuery {
    return postQuery
        .where(isBeforeCursor('postCreatedAt', 'postId', bind))
        .orderBy('postCreatedAt', 'desc')
        .orderBy('postId', 'desc')
        .limit(sql.lit(PAGE_ROW_LIMIT));
}

const selectPost = compileQuery((bind: Bind<{ postId: string }>) =>
    postQuery.where('postId', '=', bind('postId')),
);

const selectPage = compileQuery(buildPageQuery);

const selectAuthorPage = compileQuery((bind: Bind<Cursor & { authorId: string }>) =>
    buildPageQuery(bind).where('postViewers.authorId', '=', bind('authorId')),
);

const selectCityPage = compileQuery((bind: Bind<Cursor & CityFilter>) =>
    buildPageQuery(bind)
        .where('cityKey', '=', bind('cityKey'))
        .where('postCreatedAt', '>=', bind('minCreatedAt')),
);

const selectCounts = compileQuery((bind: Bind<{ authorId: string }>) =>
    viewerPostQuery
        .select([
            sql<number>`count(*)`.as('postCount'),
            sql<number>`count(distinct nullif(city_key, ''))`.as('cityCount'),
        ])
        .where('postViewers.authorId', '=', bind('authorId')),
);

export function createVisiblePostRepository({
    queryAsViewer,
}: QueryContext): VisiblePostRepository {
    return {
        async findById(viewerId, postId) {
            const [post] = await queryAsViewer(viewerId, selectPost({ postId }));
            return post;
        },
        listAll: (viewerId, cursor) => queryAsViewer(viewerId, selectPage(cursor)),
        listByAuthor: (viewerId, authorId, cursor) =>
            queryAsViewer(viewerId, selectAuthorPage({ ...cursor, authorId })),
        listByCity: (viewerId, filter, cursor) =>
            queryAsViewer(viewerId, selectCityPage({ ...cursor, ...filter })),
        async countByAuthor(viewerId, authorId) {
            const [counts] = await queryAsViewer(viewerId, selectCounts({ authorId }));
            return counts ?? { postCount: 0, cityCount: 0 };
        },
    };
}
