import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface InviteState {
    /** The token of an opened invite link that the member has not yet confirmed or declined. */
    pendingToken: string | null;
}

export type InviteStore = StoreApi<InviteState>;

/** Persisted, because the system can end the app while a new member reads the sign-in e-mail. */
export function createInviteStore(): InviteStore {
    return createStore(
        persist<InviteState>(() => ({ pendingToken: null }), {
            name: 'pinfolk.invite',
            version: 1,
            storage: createJSONStorage(() => AsyncStorage),
            // The link that launched the app can arrive before the stored state is read.
            merge: (stored, current) =>
                current.pendingToken === null
                    ? { ...current, ...(stored as InviteState) }
                    : current,
        }),
    );
}
