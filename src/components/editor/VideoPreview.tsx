import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import { PlaybackError } from '@/components/playback/PlaybackError';
import { PlaybackView } from '@/components/playback/PlaybackView';
import { Icon } from '@/components/ui/Icon';
import { MeasuredView } from '@/components/ui/MeasuredView';
import { useTheme } from '@/contexts/ThemeContext';
import { fitSize } from '@/lib/cropGeometry';
import type { Size } from '@/lib/mediaEdits';
import type { TrimmedPlayback } from '@/services/trimmedPlayback';

interface VideoPreviewProps {
    videoSize: Size;
    playback: TrimmedPlayback;
}

/** A tap plays or pauses. Screen readers have the button beside the seek bar for that. */
export function VideoPreview({ videoSize, playback }: VideoPreviewProps): ReactElement {
    const { tw } = useTheme();
    const isPaused = useStore(
        playback.store,
        (state) => state.status === 'ready' && !state.isPlaying,
    );

    return (
        <View style={tw`flex-1`}>
            <MeasuredView style={tw`mx-5 mt-3.5 mb-2 flex-1`}>
                {(bounds) => (
                    <Pressable
                        accessible={false}
                        onPress={isPaused ? playback.play : playback.pause}
                        style={[
                            tw`items-center justify-center overflow-hidden rounded-2xl`,
                            fitSize(videoSize, bounds),
                        ]}>
                        <PlaybackView playback={playback} />
                        {isPaused && (
                            <View
                                style={tw`size-16 items-center justify-center rounded-full bg-scrim pl-1`}>
                                <Icon name="play" size={28} />
                            </View>
                        )}
                    </Pressable>
                )}
            </MeasuredView>
            <PlaybackError playback={playback} />
        </View>
    );
}
