import type { PlaceInput } from '@pinfolk/contract';
import { ALL_FRIENDS, type AudienceSelection } from './audience';
import type { DraftItem } from './draftItem';
import type { DraftState } from './draftState';

/** What the member chooses besides the media, and can still change after publishing. */
export interface PostFields extends AudienceSelection {
    caption: string;
    place: PlaceInput | null;
}

/** Persisted as it is: a change to this type, or one inside it, needs a new storage version. */
export interface Draft extends PostFields {
    /** Also the id of the post, which makes publishing idempotent. */
    id: string;
    ownerId: string;
    items: DraftItem[];
    state: DraftState;
    /** True once `POST /posts` was sent: the post may exist, although no response arrived. */
    isPublishAttempted: boolean;
}

export function createEmptyDraft(
    id: string,
    ownerId: string,
    { audience, groupIds }: AudienceSelection = ALL_FRIENDS,
): Draft {
    return {
        id,
        ownerId,
        items: [],
        caption: '',
        place: null,
        audience,
        groupIds,
        state: { status: 'composing' },
        isPublishAttempted: false,
    };
}

export function isDraftEditable({ state }: Draft): boolean {
    return state.status === 'composing' || state.status === 'paused';
}

export function replaceItem(items: DraftItem[], replacement: DraftItem): DraftItem[] {
    return items.map((item) => (item.id === replacement.id ? replacement : item));
}

/** Inserts `item` at `index`, or moves it there if it is already in `items`. */
export function insertItem(items: DraftItem[], item: DraftItem, index: number): DraftItem[] {
    const otherItems = items.filter(({ id }) => id !== item.id);
    return [...otherItems.slice(0, index), item, ...otherItems.slice(index)];
}
