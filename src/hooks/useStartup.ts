import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { FONT_FAMILIES } from '@/constants/typography';
import { useServices } from '@/contexts/ServicesContext';

const FONT_ASSETS = {
    ...Ionicons.font,
    [FONT_FAMILIES.regular]: require('../../assets/fonts/Inter-Regular.ttf'),
    [FONT_FAMILIES.semibold]: require('../../assets/fonts/Inter-SemiBold.ttf'),
    [FONT_FAMILIES.bold]: require('../../assets/fonts/Inter-Bold.ttf'),
};

/** Starts the services, and hides the splash screen once fonts and the session are loaded. */
export function useStartup(): { isReady: boolean } {
    const services = useServices();
    const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
    const isSessionRestored = useStore(services.sessionStore, (state) => state.isRestored);
    const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);

    useEffect(() => services.start(), [services]);

    useEffect(() => {
        if (isReady) SplashScreen.hide();
    }, [isReady]);

    return { isReady };
}
