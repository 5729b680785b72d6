import type { Pin } from '@pinfolk/contract';
import type { ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { MediaImage } from '@/components/ui/MediaImage';
import { useTheme } from '@/contexts/ThemeContext';

interface PinThumbnailProps extends Pick<ImageProps, 'transition' | 'onLoad' | 'onError'> {
    pin: Pin;
    style: StyleProp<ViewStyle>;
}

/** A pin has no thumbhash, so an icon shows until its photo loads. */
export function PinThumbnail({ pin, style, ...imageProps }: PinThumbnailProps): ReactElement {
    const { tw } = useTheme();
    return (
        <View style={[tw`items-center justify-center overflow-hidden bg-separator`, style]}>
            <Icon name="image-outline" size={20} color="label-tertiary" />
            <MediaImage
                mediaKey={pin.thumbnailKey}
                size="thumbnail"
                style={tw`absolute inset-0`}
                {...imageProps}
            />
        </View>
    );
}
