import { MAX_MEDIA_ITEM_COUNT } from '@pinfolk/contract';
import type { ReactElement } from 'react';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { ItemTile } from '@/components/composer/ItemTile';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/contexts/ThemeContext';
import type { DraftItem } from '@/lib/draftItem';

const TILE_SIZE = { width: 58, height: 72 };
/** A narrower window has no room for the count beside the tiles. */
const MIN_WIDTH_FOR_COUNT = 360;

interface CameraTrayProps {
    items: DraftItem[];
    /** Shows a spinner in the next free slot. */
    isAdding: boolean;
}

export function CameraTray({ items, isAdding }: CameraTrayProps): ReactElement {
    const { tw, colors } = useTheme();
    const { width, fontScale } = useWindowDimensions();

    return (
        <View style={tw`flex-row items-center gap-1.5 px-4 pt-4 pb-2`}>
            {items.map((item, index) => (
                <ItemTile key={item.id} item={item} index={index} {...TILE_SIZE} />
            ))}
            {Array.from({ length: MAX_MEDIA_ITEM_COUNT - items.length }, (_, slotIndex) => (
                <View
                    key={slotIndex}
                    style={[
                        tw`justify-center rounded-xl border border-dashed border-white opacity-60`,
                        TILE_SIZE,
                    ]}>
                    {isAdding && slotIndex === 0 && (
                        <ActivityIndicator aria-label="Adding" color={colors.white} />
                    )}
                </View>
            ))}
            {width / fontScale >= MIN_WIDTH_FOR_COUNT && (
                <View
                    style={tw`ml-auto rounded-full border border-translucent bg-scrim px-3 py-1.5`}>
                    <Text variant="metadata" weight="semibold">
                        {`${items.length} of ${MAX_MEDIA_ITEM_COUNT}`}
                    </Text>
                </View>
            )}
        </View>
    );
}
