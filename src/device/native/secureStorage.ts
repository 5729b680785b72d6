import * as SecureStore from 'expo-secure-store';
import type { SecureStorage } from '../system';

/** Keeps the session token out of backups, and so off other devices. */
const WRITE_OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const secureStorage: SecureStorage = {
    getItem: (key) => SecureStore.getItemAsync(key),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, WRITE_OPTIONS),
    removeItem: (key) => SecureStore.deleteItemAsync(key),
};
