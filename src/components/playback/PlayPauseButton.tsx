import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '@/components/ui/IconButton';
import type { TrimmedPlayback } from '@/services/trimmedPlayback';

interface PlayPauseButtonProps {
    playback: TrimmedPlayback;
    style?: StyleProp<ViewStyle>;
}

export function PlayPauseButton({ playback, style }: PlayPauseButtonProps): ReactElement {
    const isPlaying = useStore(playback.store, (state) => state.isPlaying);
    return (
        <IconButton
            icon={isPlaying ? 'pause' : 'play'}
            accessibilityLabel={isPlaying ? 'Pause' : 'Play'}
            onPress={isPlaying ? playback.pause : playback.play}
            style={style}
        />
    );
}
