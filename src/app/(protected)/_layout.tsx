import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useFriendsQuery } from '@/api/friends';
import { PendingInvite } from '@/components/invite/PendingInvite';
import { useFollowBackPolling } from '@/components/invite/useFollowBackPolling';
import { PostSheetProvider } from '@/components/post/PostSheetProvider';

export const unstable_settings = { anchor: '(tabs)' };

/** No screen uses a modal presentation: on iOS it would cover the sheets and toasts. */
export default function ProtectedLayout(): ReactElement {
    // Each response evicts the cached posts of former friends, whichever screen is open.
    useFriendsQuery();
    useFollowBackPolling();

    return (
        <PostSheetProvider>
            <Stack screenOptions={{ headerShown: false }}>
                <Stack.Screen name="(tabs)" />
                {/* On iOS the back swipe would take a pinch, or the drag of a left handle. */}
                <Stack.Screen
                    name="camera"
                    options={{ animation: 'slide_from_bottom', gestureEnabled: false }}
                />
                <Stack.Screen name="editor/[itemId]" options={{ gestureEnabled: false }} />
                <Stack.Screen
                    name="post/[id]/index"
                    options={{ fullScreenGestureEnabled: false }}
                />
                <Stack.Screen name="friend/[id]" options={{ fullScreenGestureEnabled: false }} />
                <Stack.Screen name="composer" options={{ fullScreenGestureEnabled: false }} />
                <Stack.Screen
                    name="place-picker/adjust"
                    options={{ fullScreenGestureEnabled: false }}
                />
            </Stack>
            <PendingInvite />
        </PostSheetProvider>
    );
}
