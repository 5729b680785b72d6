import type { MediaSize } from '@pinfolk/contract';
import { Image, type ImageProps } from 'expo-image';
import { useMemo, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { ANIMATION_DURATION_MS } from '@/constants/motion';
import { useServices } from '@/contexts/ServicesContext';
import { useImageRetry } from '@/hooks/useImageRetry';

interface MediaImageProps extends Omit<ImageProps, 'source' | 'placeholder'> {
    mediaKey: string;
    size: MediaSize;
    thumbhash?: string | null;
    retryDelayMs?: number;
}

/** A photo from the server, over its thumbhash. It crops unless `contentFit` says otherwise. */
export function MediaImage(props: MediaImageProps): ReactElement {
    const { mediaKey, size, thumbhash, retryDelayMs, onError, ...imageProps } = props;
    const { api } = useServices();
    const { retryCount, reportFailure } = useImageRetry(retryDelayMs);
    const source = useMemo(() => api.getMediaSource(mediaKey, size), [api, mediaKey, size]);

    return (
        <Image
            key={retryCount}
            source={source}
            recyclingKey={mediaKey}
            cachePolicy="memory-disk"
            placeholder={thumbhash ? { thumbhash } : undefined}
            placeholderContentFit="cover"
            // On Android a transition leaves recycled list cells blank.
            transition={Platform.OS === 'ios' ? ANIMATION_DURATION_MS : undefined}
            onError={(event) => {
                reportFailure();
                onError?.(event);
            }}
            {...imageProps}
        />
    );
}
