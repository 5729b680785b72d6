import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { DraftItem } from '@/lib/draftItem';
import type { Size } from '@/lib/mediaEdits';
import { getThumbnailFrame } from '@/lib/thumbnailGeometry';

interface ItemThumbnailProps extends Size {
    /** undefined for a draft whose items were all removed. */
    item: DraftItem | undefined;
}

function ItemImage({ item, width, height }: ItemThumbnailProps): ReactElement {
    const { files } = useServices().device;

    if (item?.type === 'photo') {
        const { x, y, ...size } = getThumbnailFrame(item.source, item.edits, { width, height });
        const transform = [{ rotate: `${item.edits.rotation}deg` }];
        return (
            <Image
                source={{ uri: files.resolveUri(item.source.path) }}
                cachePolicy="memory"
                style={{ position: 'absolute', left: x, top: y, ...size, transform }}
            />
        );
    }
    if (!item?.posterPath) {
        return <Icon name={item ? 'videocam-outline' : 'image-outline'} color="label-tertiary" />;
    }
    return (
        <Image
            source={{ uri: files.resolveUri(item.posterPath) }}
            cachePolicy="memory"
            style={{ width, height }}
        />
    );
}

/** An item with its edits applied, cropped to fill the given size. Decorative. */
export const ItemThumbnail = memo(function ItemThumbnail(props: ItemThumbnailProps): ReactElement {
    const { tw } = useTheme();
    return (
        <View
            aria-hidden
            style={[
                tw`items-center justify-center overflow-hidden rounded-xl bg-separator`,
                { width: props.width, height: props.height, pointerEvents: 'none' },
            ]}>
            <ItemImage {...props} />
        </View>
    );
});
