import { isInBoundingBox, type Pin } from '@pinfolk/contract';
import type { PostRow } from '../../server/src/db/tables';
import type { Cursor } from '../../server/src/http/pagination';
import {
    PIN_ROW_LIMIT,
    type PinFilter,
    type PinRepository,
    type SerializedPin,
} from '../../server/src/posts/pinRepository';
import type {
    VisiblePost,
    VisiblePostRepository,
} from '../../server/src/posts/visiblePostRepository';
import type { MemoryStore } from './memoryStore';
import { selectPageRows, sortNewestFirst } from './ordering';
import { canViewPost, canViewReaction, getUserSummary } from './policies';

function listVisibleRows(
    store: MemoryStore,
    viewerId: string,
    filter: Partial<PostRow> = {},
): PostRow[] {
    return store.posts.filter(filter).filter((post) => canViewPost(store, viewerId, post.id));
}

function toVisiblePost(store: MemoryStore, viewerId: string, post: PostRow): VisiblePost {
    const postId = post.id;
    const likes = store.likes
        .filter({ postId })
        .filter((like) => canViewReaction(store, viewerId, like));
    const comments = store.comments
        .filter({ postId })
        .filter((comment) => canViewReaction(store, viewerId, comment));
    const postGroups = store.postGroups.filter({ postId, authorId: viewerId });
    return {
        ...post,
        author: getUserSummary(store, viewerId, post.authorId),
        groupIds: postGroups.map((row) => row.groupId),
        isLikedByViewer: likes.some((like) => like.userId === viewerId),
        likeCount: likes.length,
        commentCount: comments.length,
    };
}

export function createMemoryVisiblePostRepository(store: MemoryStore): VisiblePostRepository {
    function selectPage(viewerId: string, rows: PostRow[], cursor: Cursor): VisiblePost[] {
        return selectPageRows(rows, cursor).map((post) => toVisiblePost(store, viewerId, post));
    }

    return {
        async findById(viewerId, id) {
            const [post] = listVisibleRows(store, viewerId, { id });
            return post && toVisiblePost(store, viewerId, post);
        },
        listAll: async (viewerId, cursor) =>
            selectPage(viewerId, listVisibleRows(store, viewerId), cursor),
        listByAuthor: async (viewerId, authorId, cursor) =>
            selectPage(viewerId, listVisibleRows(store, viewerId, { authorId }), cursor),
        async listByCity(viewerId, { cityKey, minCreatedAt }, cursor) {
            const rows = listVisibleRows(store, viewerId).filter(
                (post) => post.place?.cityKey === cityKey && post.createdAt >= minCreatedAt,
            );
            return selectPage(viewerId, rows, cursor);
        },
        async countByAuthor(viewerId, authorId) {
            const rows = listVisibleRows(store, viewerId, { authorId });
            const cityKeys = new Set(rows.map((post) => post.place?.cityKey).filter(Boolean));
            return { postCount: rows.length, cityCount: cityKeys.size };
        },
    };
}

function selectPins(rows: PostRow[], filter: PinFilter): SerializedPin[] {
    return sortNewestFirst(rows)
        .filter((post) => post.createdAt >= filter.minCreatedAt)
        .flatMap(({ id: postId, authorId, place, media: [firstItem], createdAt }): Pin[] => {
            if (!place || !firstItem || !isInBoundingBox(place, filter)) return [];
            const { lat, lon, cityKey, cityName } = place;
            const thumbnailKey = firstItem.posterKey ?? firstItem.key;
            return [{ postId, authorId, lat, lon, cityKey, cityName, thumbnailKey, createdAt }];
        })
        .slice(0, PIN_ROW_LIMIT)
        .map((pin) => JSON.stringify(pin));
}

export function createMemoryPinRepository(store: MemoryStore): PinRepository {
    return {
        listAll: async (viewerId, filter) => selectPins(listVisibleRows(store, viewerId), filter),
        async listByAuthors(viewerId, authorIds, filter) {
            const rows = authorIds.flatMap((authorId) =>
                listVisibleRows(store, viewerId, { authorId }),
            );
            return selectPins(rows, filter);
        },
    };
}
