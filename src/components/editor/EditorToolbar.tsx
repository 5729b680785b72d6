import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import type { DraftItem } from '@/lib/draftItem';
import { EditorTool } from './EditorTool';
import { useSaveToGallery } from './useSaveToGallery';

interface EditorToolbarProps {
    /** The item as it would be saved to the gallery. */
    item: DraftItem;
    canReset: boolean;
    onReset(): void;
    /** The tools that only this type of item has. */
    children: ReactNode;
}

export function EditorToolbar({
    item,
    canReset,
    onReset,
    children,
}: EditorToolbarProps): ReactElement {
    const { tw } = useTheme();
    const paddingTop = useIsCompactHeight() ? 8 : 24;
    const paddingBottom = useBottomPadding();
    const { isSaving, saveToGallery } = useSaveToGallery(item);

    return (
        <View style={[tw`flex-row justify-center px-2`, { paddingTop, paddingBottom }]}>
            {children}
            <EditorTool
                icon="download-outline"
                label="Save copy"
                accessibilityLabel="Save copy to gallery"
                isDisabled={isSaving}
                onPress={saveToGallery}
            />
            <EditorTool
                icon="arrow-undo-outline"
                label="Reset"
                isDisabled={!canReset}
                onPress={onReset}
            />
        </View>
    );
}
