import { createStore, del, get, set } from 'idb-keyval';
import type { SecureStorage } from '@/device/system';

/** Not in localStorage, which backs AsyncStorage: on a phone the two are cleared independently. */
const store = createStore('preview-secure-storage', 'items');

export const secureStorage: SecureStorage = {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
};
