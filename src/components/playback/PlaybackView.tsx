import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { TrimmedPlayback } from '@/services/trimmedPlayback';

/** The video's frames over its parent, or a spinner. It is transparent until they load. */
export function PlaybackView({ playback }: { playback: TrimmedPlayback }): ReactElement {
    const { tw, colors } = useTheme();
    const { VideoView } = useServices().device.video;
    const player = useStore(playback.store, (state) => state.player);
    const isWaiting = useStore(
        playback.store,
        (state) => state.status === 'loading' || (state.isBuffering && state.isPlaying),
    );

    return (
        <View style={tw`pointer-events-none absolute inset-0`}>
            {player && <VideoView player={player} />}
            {isWaiting && (
                <View style={tw`absolute inset-0 items-center justify-center`}>
                    <ActivityIndicator
                        aria-label="Loading video"
                        color={colors.white}
                        style={tw`size-12 rounded-full bg-scrim`}
                    />
                </View>
            )}
        </View>
    );
}
