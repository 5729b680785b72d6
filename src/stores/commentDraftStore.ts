import { createStore, type StoreApi } from 'zustand';

export interface CommentDraft {
    /** The id of the comment that this exact text becomes, so that a retry cannot duplicate it. */
    id: string;
    text: string;
}

/** Unsent comments by post id. They outlive the comments sheet, and end with the session. */
export type CommentDraftStore = StoreApi<Record<string, CommentDraft | undefined>>;

export function createCommentDraftStore(): CommentDraftStore {
    return createStore(() => ({}));
}
