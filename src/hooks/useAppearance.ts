import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import type { ColorScheme } from '@/constants/colors';
import { useServices } from '@/contexts/ServicesContext';

/** Resolves the appearance setting to a color scheme, and applies it to the system's own UI. */
export function useAppearance(): ColorScheme {
    const { device, settingsStore } = useServices();
    const appearance = useStore(settingsStore, (state) => state.appearance);
    const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

    useEffect(() => {
        device.overrideColorScheme(appearance === 'system' ? null : appearance);
    }, [device, appearance]);

    return appearance === 'system' ? systemColorScheme : appearance;
}
