import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DraftCollection } from './draftStore';

/** To change the stored shape, increment this and convert each earlier version in `loadDrafts`. */
const STORAGE_VERSION = 1;

function getStorageKey(ownerId: string): string {
    return `pinfolk.drafts.${ownerId}`;
}

export async function loadDrafts(ownerId: string): Promise<DraftCollection | null> {
    const json = await AsyncStorage.getItem(getStorageKey(ownerId));
    if (json === null) return null;
    const { tray, drafts } = JSON.parse(json) as DraftCollection;
    return { tray, drafts };
}

export async function saveDrafts({ tray, drafts }: DraftCollection): Promise<void> {
    const json = JSON.stringify({ version: STORAGE_VERSION, tray, drafts });
    await AsyncStorage.setItem(getStorageKey(tray.ownerId), json);
}

export async function deleteDrafts(ownerId: string): Promise<void> {
    await AsyncStorage.removeItem(getStorageKey(ownerId));
}
