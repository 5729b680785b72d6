import { MAX_PIN_COUNT, type BoundingBox, type Pin } from '@pinfolk/contract';
import { sql } from 'kysely';
import { compileQuery, type Bind } from '../db/compileQuery';
import type { QueryContext } from '../db/database';
import { matchAny } from '../db/expressions';
import type { Timestamp } from '../db/tables';
import { viewerPostQuery } from './visiblePostRepository';

/** The extra row tells whether the list is truncated. */
export const PIN_ROW_LIMIT = MAX_PIN_COUNT + 1;

export interface PinFilter extends BoundingBox {
    minCreatedAt: Timestamp;
}

/** Lists hold up to PIN_ROW_LIMIT pins, newest first. */
export interface PinRepository {
    listAll(viewerId: string, filter: PinFilter): Promise<Pin[]>;
    listByAuthors(viewerId: string, authorIds: string[], filter: PinFilter): Promise<Pin[]>;
}

const pinQuery = viewerPostQuery
    .select([
        'postId',
        'posts.authorId',
        'lat',
        'lon',
        'cityKey',
        'cityName',
        'thumbnailKey',
        'createdAt',
    ])
    .orderBy('postCreatedAt', 'desc')
    .orderBy('postId', 'desc')
    .limit(sql.lit(PIN_ROW_LIMIT))
    // The place columns are not null for a post inside a bounding box.
    .$castTo<Pin>();

// The viewer's recent posts are few, so they are filtered; a (lat, lon) index would be slower.
function buildPinQuery(bind: Bind<PinFilter>): typeof pinQuery {
    const west = sql`${bind('west')}::float8`;
    const east = sql`${bind('east')}::float8`;
    const isInLongitudeRange = sql<boolean>`case when ${west} <= ${east}
        then lon between ${west} and ${east}
        else lon >= ${west} or lon <= ${east} end`;
    return pinQuery
        .where('postCreatedAt', '>=', bind('minCreatedAt'))
        .where('lat', '>=', bind('south'))
        .where('lat', '<=', bind('north'))
        .where(isInLongitudeRange);
}

const selectPins = compileQuery(buildPinQuery);

const selectAuthorPins = compileQuery((bind: Bind<PinFilter & { authorIds: string[] }>) =>
    buildPinQuery(bind).where('postViewers.authorId', '=', matchAny(bind('authorIds'))),
);

export function createPinRepository({ queryAsViewer }: QueryContext): PinRepository {
    return {
        listAll: (viewerId, filter) => queryAsViewer(viewerId, selectPins(filter)),
        listByAuthors: (viewerId, authorIds, filter) =>
            queryAsViewer(viewerId, selectAuthorPins({ ...filter, authorIds })),
    };
}
