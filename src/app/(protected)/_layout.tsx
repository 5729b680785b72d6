import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

export const unstable_settings = { anchor: '(tabs)' };

/** No screen uses a modal presentation: on iOS it would cover the sheets and toasts. */
export default function ProtectedLayout(): ReactElement {
    return (
        <Stack screenOptions={{ headerShown: false }}>
            <Stack.Screen name="(tabs)" />
        </Stack>
    );
}
