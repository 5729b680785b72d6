import { createStore, type StoreApi } from 'zustand';

export interface Session {
    token: string;
    userId: string;
    hasProfile: boolean;
}

interface SessionState {
    /** False until the stored session, and the account's cached data, have been read. */
    isRestored: boolean;
    session: Session | null;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(): SessionStore {
    return createStore<SessionState>(() => ({ isRestored: false, session: null }));
}
