import type { MediaItem, MediaSize } from '@pinfolk/contract';
import { useState, type ReactElement } from 'react';
import { PixelRatio, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { MediaImage } from '@/components/ui/MediaImage';
import { Text } from '@/components/ui/Text';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';
import { fitSize } from '@/lib/cropGeometry';
import type { Size } from '@/lib/mediaEdits';
import { getImageKey, selectMediaSize } from '@/lib/postMedia';

const RETRY_DELAY_MS = 4_000;

interface FittedImageProps {
    item: MediaItem;
    bounds: Size;
    /** A larger size, drawn over the first once it has loaded. */
    overlaySize?: MediaSize;
}

/** A whole photo or poster, centered in `bounds`. After a failed download it keeps retrying. */
export function FittedImage({ item, bounds, overlaySize }: FittedImageProps): ReactElement {
    const { tw } = useTheme();
    const [hasFailed, setHasFailed] = useState(false);
    const displaySize = fitSize(item, bounds);
    const mediaKey = getImageKey(item);

    return (
        <View style={tw`pointer-events-none absolute inset-0 items-center justify-center`}>
            <MediaImage
                mediaKey={mediaKey}
                size={selectMediaSize(displaySize, PixelRatio.get())}
                thumbhash={item.thumbhash}
                retryDelayMs={RETRY_DELAY_MS}
                onLoad={() => setHasFailed(false)}
                onError={() => setHasFailed(true)}
                style={displaySize}
            />
            {overlaySize && (
                <MediaImage
                    mediaKey={mediaKey}
                    size={overlaySize}
                    allowDownscaling={false}
                    style={[tw`absolute`, displaySize]}
                />
            )}
            {hasFailed && item.type === 'photo' && (
                <View
                    style={tw`absolute bottom-1/2 max-w-40 items-center gap-1 rounded-2xl bg-scrim px-4 py-2.5`}>
                    <Icon name="cloud-offline-outline" size={22} color="white" />
                    <Text
                        variant="metadata"
                        weight="semibold"
                        color="white"
                        isCentered
                        maxFontScale={MAX_CONTROL_FONT_SCALE}>
                        Waiting for a connection
                    </Text>
                </View>
            )}
        </View>
    );
}
