import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';

/** The dimmed thumbhash that fills the space around a photo or video. */
export function MediaBackdrop({ thumbhash }: { thumbhash: string | null }): ReactElement {
    const { tw } = useTheme();
    return (
        <View style={tw`absolute inset-0 bg-black`}>
            {thumbhash !== null && (
                <Image
                    placeholder={{ thumbhash }}
                    placeholderContentFit="cover"
                    style={tw`flex-1 opacity-60`}
                />
            )}
        </View>
    );
}
