import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { IconButton } from '@/components/ui/IconButton';
import { useServices } from '@/contexts/ServicesContext';

export function MuteButton(): ReactElement {
    const { soundStore } = useServices();
    const isMuted = useStore(soundStore, (state) => state.isMuted);
    return (
        <IconButton
            icon={isMuted ? 'volume-mute' : 'volume-high'}
            iconSize={22}
            accessibilityLabel={isMuted ? 'Unmute' : 'Mute'}
            onPress={() => soundStore.setState({ isMuted: !isMuted })}
        />
    );
}
