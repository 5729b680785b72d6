import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { DraftItem } from '@/lib/draftItem';
import { ItemThumbnail } from './ItemThumbnail';

interface ReorderSheetProps {
    items: DraftItem[];
    onClose(): void;
}

/** The alternative to dragging the thumbnails. */
export function ReorderSheet({ items, onClose }: ReorderSheetProps): ReactElement {
    const { tw } = useTheme();
    const { composer } = useServices();

    return (
        <Sheet title="Reorder" onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
            {items.map((item, index) => (
                <ListRow
                    key={item.id}
                    leading={<ItemThumbnail item={item} width={52} height={52} />}
                    title={item.type === 'photo' ? 'Photo' : 'Video'}
                    subtitle={index === 0 ? 'Cover' : `${index + 1} of ${items.length}`}
                    action={
                        <View style={tw`flex-row gap-2`}>
                            <IconButton
                                icon="arrow-up"
                                iconSize={20}
                                accessibilityLabel={`Move ${item.type} ${index + 1} up`}
                                isDisabled={index === 0}
                                style={tw`bg-fill`}
                                onPress={() => composer.moveItem(item.id, index - 1)}
                            />
                            <IconButton
                                icon="arrow-down"
                                iconSize={20}
                                accessibilityLabel={`Move ${item.type} ${index + 1} down`}
                                isDisabled={index === items.length - 1}
                                style={tw`bg-fill`}
                                onPress={() => composer.moveItem(item.id, index + 1)}
                            />
                        </View>
                    }
                />
            ))}
        </Sheet>
    );
}
