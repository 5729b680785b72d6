import type { MediaItem } from '@pinfolk/contract';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import { PlaybackError } from '@/components/playback/PlaybackError';
import { PlaybackView } from '@/components/playback/PlaybackView';
import { PlayPauseButton } from '@/components/playback/PlayPauseButton';
import { SeekBar } from '@/components/playback/SeekBar';
import { MuteButton } from '@/components/post/MuteButton';
import { useTheme } from '@/contexts/ThemeContext';
import { usePostPlayback } from '@/hooks/usePostPlayback';

interface DetailVideoProps {
    item: MediaItem;
    accessibilityLabel: string;
}

/** Plays the trim range once, with the app's own controls. */
export function DetailVideo({ item, accessibilityLabel }: DetailVideoProps): ReactElement {
    const { tw } = useTheme();
    const playback = usePostPlayback(item, { isLooping: false });
    const isPlaying = useStore(playback.store, (state) => state.isPlaying);

    return (
        <>
            <PlaybackView playback={playback} />
            <Pressable
                role="button"
                aria-label={accessibilityLabel}
                onPress={isPlaying ? playback.pause : playback.play}
                style={tw`absolute inset-0`}
            />
            <PlaybackError playback={playback} />
            <View
                style={tw`absolute inset-x-3 bottom-3 flex-row items-center gap-1 rounded-full bg-scrim px-1`}>
                <PlayPauseButton playback={playback} />
                <SeekBar playback={playback} />
                <MuteButton />
            </View>
        </>
    );
}
