import { MAX_PIN_COUNT, type BoundingBox } from '@pinfolk/contract';
import { sql, type CompiledQuery } from 'kysely';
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

/** A Pin as JSON text, which is stored with its post and sent without being parsed. */
export type SerializedPin = string;

/** Lists hold up to PIN_ROW_LIMIT pins, newest first. */
export interface PinRepository {
    listAll(viewerId: string, filter: PinFilter): Promise<SerializedPin[]>;
    listByAuthors(
        viewerId: string,
        authorIds: string[],
        filter: PinFilter,
    ): Promise<SerializedPin[]>;
}

const pinQuery = viewerPostQuery
    .select('pin')
    .orderBy('postCreatedAt', 'desc')
    .orderBy('postId', 'desc')
    .limit(sql.lit(PIN_ROW_LIMIT))
    // Every post inside a bounding box has a pin.
    .$narrowType<{ pin: string }>();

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
    async function listPins(
        viewerId: string,
        query: CompiledQuery<{ pin: string }>,
    ): Promise<SerializedPin[]> {
        const rows = await queryAsViewer(viewerId, query);
        return rows.map((row) => row.pin);
    }

    return {
        listAll: (viewerId, filter) => listPins(viewerId, selectPins(filter)),
        listByAuthors: (viewerId, authorIds, filter) =>
            listPins(viewerId, selectAuthorPins({ ...filter, authorIds })),
    };
}
