import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/contexts/ThemeContext';

/** Marks a video that is not playing. The surface under it takes the tap. */
export function PlayBadge(): ReactElement {
    const { tw } = useTheme();
    return (
        <View style={tw`pointer-events-none absolute inset-0 items-center justify-center`}>
            <View style={tw`size-16 items-center justify-center rounded-full bg-scrim pl-1`}>
                <Icon name="play" size={30} color="white" />
            </View>
        </View>
    );
}
