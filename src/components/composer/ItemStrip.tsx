import { MAX_MEDIA_ITEM_COUNT } from '@pinfolk/contract';
import { memo, useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { DraftItem } from '@/lib/draftItem';
import { ItemTile } from './ItemTile';
import { ReorderSheet } from './ReorderSheet';
import { SortableTile } from './SortableTile';
import { TILE_GAP, useTileSize } from './useTileSize';

/** Memoized, because the Composer renders on each keystroke of the caption. */
const SortableTiles = memo(function SortableTiles({ items }: { items: DraftItem[] }): ReactElement {
    const { composer } = useServices();
    const tileSize = useTileSize();
    const stride = tileSize.width + TILE_GAP;
    const displayedIds = useSharedValue<string[]>([]);

    useEffect(() => displayedIds.set(items.map(({ id }) => id)), [displayedIds, items]);

    return (
        <View style={{ width: items.length * stride }}>
            {items.map((item, index) => (
                <SortableTile
                    key={item.id}
                    itemId={item.id}
                    index={index}
                    stride={stride}
                    displayedIds={displayedIds}
                    onMove={composer.moveItem}>
                    <ItemTile item={item} index={index} {...tileSize} />
                </SortableTile>
            ))}
        </View>
    );
});

interface ItemStripProps {
    items: DraftItem[];
    isAdding: boolean;
    onAdd(): void;
}

export function ItemStrip({ items, isAdding, onAdd }: ItemStripProps): ReactElement {
    const { tw, colors } = useTheme();
    const tileSize = useTileSize();
    const [isReordering, setIsReordering] = useState(false);

    return (
        <View style={tw`pl-5`}>
            <View style={tw`flex-row`}>
                <SortableTiles items={items} />
                <View style={[tw`mt-4`, { height: tileSize.height }]}>
                    {items.length < MAX_MEDIA_ITEM_COUNT && (
                        <Touchable
                            aria-label="Add from gallery"
                            aria-busy={isAdding}
                            disabled={isAdding}
                            onPress={() => onAdd()}
                            style={[tw`items-center justify-center rounded-xl bg-fill`, tileSize]}>
                            {isAdding ? (
                                <ActivityIndicator color={colors['label-secondary']} />
                            ) : (
                                <Icon name="add" size={28} color="label-secondary" />
                            )}
                        </Touchable>
                    )}
                </View>
            </View>
            <View style={tw`mt-1 min-h-9 flex-row items-center pr-1.5`}>
                <Text
                    variant="metadata"
                    color="label-tertiary"
                    maxFontScale={MAX_CONTROL_FONT_SCALE}
                    style={tw`flex-1`}>
                    {items.length === 0
                        ? 'Add a photo or video to share'
                        : 'Tap an item to edit it'}
                </Text>
                {items.length > 1 && (
                    <Button
                        label="Reorder"
                        variant="plain"
                        size="small"
                        maxFontScale={MAX_CONTROL_FONT_SCALE}
                        onPress={() => setIsReordering(true)}
                    />
                )}
            </View>
            {isReordering && <ReorderSheet items={items} onClose={() => setIsReordering(false)} />}
        </View>
    );
}
