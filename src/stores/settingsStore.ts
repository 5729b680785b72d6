import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { ColorScheme } from '@/constants/colors';

type AppearanceSetting = 'system' | ColorScheme;

/** Settings of the device, which hold nothing of an account and survive sign-out. */
interface SettingsState {
    appearance: AppearanceSetting;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore(): SettingsStore {
    return createStore(
        persist<SettingsState>(() => ({ appearance: 'system' }), {
            name: 'pinfolk.settings',
            version: 1,
            storage: createJSONStorage(() => AsyncStorage),
        }),
    );
}
