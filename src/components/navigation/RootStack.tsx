import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';

/** Makes exactly one of Sign-in, Profile Setup and the member's screens reachable. */
export function RootStack(): ReactElement {
    const { colorScheme } = useTheme();
    const session = useStore(useServices().sessionStore, (state) => state.session);

    return (
        <ThemeProvider value={colorScheme === 'dark' ? DarkTheme : DefaultTheme}>
            <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
                <Stack.Protected guard={session?.hasProfile === true}>
                    <Stack.Screen name="(protected)" />
                </Stack.Protected>
                <Stack.Protected guard={session?.hasProfile === false}>
                    <Stack.Screen name="profile-setup" />
                </Stack.Protected>
                <Stack.Protected guard={session === null}>
                    <Stack.Screen name="sign-in" />
                </Stack.Protected>
            </Stack>
        </ThemeProvider>
    );
}
