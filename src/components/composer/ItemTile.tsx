import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { DraftItem } from '@/lib/draftItem';
import { formatDuration } from '@/lib/format';
import type { Size } from '@/lib/mediaEdits';
import { getTrimLengthMs } from '@/lib/trimRange';
import { ItemThumbnail } from './ItemThumbnail';

/** Extends the 28 pt button to 44 pt away from the tile's center, which opens the editor. */
const REMOVE_HIT_SLOP = { top: 16, right: 8, left: 8 };

interface ItemTileProps extends Size {
    item: DraftItem;
    index: number;
}

/** An item in the Camera's tray or the Composer. A tap opens the Media Editor. */
export function ItemTile({ item, index, width, height }: ItemTileProps): ReactElement {
    const { tw } = useTheme();
    const { composer } = useServices();
    const itemName = `${item.type} ${index + 1}`;

    return (
        <View>
            <Touchable
                aria-label={`Edit ${itemName}`}
                onPress={() => router.navigate(`/editor/${item.id}`)}>
                <ItemThumbnail item={item} width={width} height={height} />
                {item.type === 'video' && (
                    <View style={tw`absolute bottom-1 left-1 rounded-md bg-scrim px-1`}>
                        <Text variant="badge" color="white" maxFontScale={MAX_CONTROL_FONT_SCALE}>
                            {formatDuration(getTrimLengthMs(item.edits))}
                        </Text>
                    </View>
                )}
            </Touchable>
            <Touchable
                aria-label={`Remove ${itemName}`}
                hitSlop={REMOVE_HIT_SLOP}
                onPress={() => composer.removeItem(item.id)}
                style={tw`absolute top-0 right-0 size-7 items-center justify-center`}>
                <View style={tw`size-5 items-center justify-center rounded-full bg-scrim`}>
                    <Icon name="close" size={14} color="white" />
                </View>
            </Touchable>
        </View>
    );
}
