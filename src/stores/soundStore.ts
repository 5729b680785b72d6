import { createStore, type StoreApi } from 'zustand';

/** Shared by the videos of every post. Each launch starts muted. */
export type SoundStore = StoreApi<{ isMuted: boolean }>;

export function createSoundStore(): SoundStore {
    return createStore(() => ({ isMuted: true }));
}
