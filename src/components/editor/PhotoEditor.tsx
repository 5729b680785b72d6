import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { MediaError } from '@/components/ui/MediaError';
import { MeasuredView } from '@/components/ui/MeasuredView';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { CROP_RATIOS } from '@/lib/cropGeometry';
import type { PhotoItem } from '@/lib/draftItem';
import { CropCanvas } from './CropCanvas';
import { CropStepButtons } from './CropStepButtons';
import { EditorHeader } from './EditorHeader';
import { EditorTool } from './EditorTool';
import { EditorToolbar } from './EditorToolbar';
import { usePhotoEditor, type PhotoEditorState } from './usePhotoEditor';

function RatioChips({ editor }: { editor: PhotoEditorState }): ReactElement {
    const { tw } = useTheme();
    return (
        <View
            role="radiogroup"
            aria-label="Crop ratio"
            style={tw`flex-row flex-wrap justify-center gap-2 px-3 py-1`}>
            {CROP_RATIOS.map(({ label, ratio }) => (
                <Chip
                    key={label}
                    label={label}
                    maxFontScale={MAX_CONTROL_FONT_SCALE}
                    isSelected={ratio === editor.edits.ratio}
                    onPress={() => editor.selectRatio(ratio)}
                />
            ))}
        </View>
    );
}

export function PhotoEditor({ item }: { item: PhotoItem }): ReactElement {
    const { tw } = useTheme();
    const { composer, device } = useServices();
    const editor = usePhotoEditor(item);
    const [isAdjusting, setIsAdjusting] = useState(false);
    const [hasLoadFailed, setHasLoadFailed] = useState(false);
    const { path, width, height } = item.source;

    return (
        <>
            <EditorHeader
                title="Edit photo"
                hasChanges={editor.hasChanges}
                onSave={() => composer.setPhotoEdits(item.id, editor.edits)}
            />
            <MeasuredView style={tw`flex-1`}>
                {(size) =>
                    hasLoadFailed ? (
                        <MediaError
                            message="Couldn't open this photo"
                            onRetry={() => setHasLoadFailed(false)}
                        />
                    ) : (
                        <CropCanvas
                            photo={{
                                type: 'photo',
                                uri: device.files.resolveUri(path),
                                width,
                                height,
                            }}
                            editor={editor}
                            size={size}
                            onError={() => setHasLoadFailed(true)}
                        />
                    )
                }
            </MeasuredView>
            {isAdjusting ? <CropStepButtons editor={editor} /> : <RatioChips editor={editor} />}
            <EditorToolbar
                item={{ ...item, edits: editor.edits }}
                canReset={editor.canReset}
                onReset={editor.resetEdits}>
                <EditorTool icon="refresh-outline" label="Rotate" onPress={editor.rotatePhoto} />
                <EditorTool
                    icon="move-outline"
                    label="Adjust"
                    isExpanded={isAdjusting}
                    onPress={() => setIsAdjusting(!isAdjusting)}
                />
            </EditorToolbar>
        </>
    );
}
