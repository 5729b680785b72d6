import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { PlayPauseButton } from '@/components/playback/PlayPauseButton';
import { SeekBar } from '@/components/playback/SeekBar';
import { MeasuredView } from '@/components/ui/MeasuredView';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { VideoItem } from '@/lib/draftItem';
import { getViewportLengthMs } from '@/lib/filmstripGeometry';
import { ClipOverview } from './ClipOverview';
import { EditorHeader } from './EditorHeader';
import { EditorTool } from './EditorTool';
import { EditorToolbar } from './EditorToolbar';
import { Filmstrip } from './Filmstrip';
import { TrimStepButtons } from './TrimStepButtons';
import { TrimSummary } from './TrimSummary';
import { useTrimEditor } from './useTrimEditor';
import { VideoPreview } from './VideoPreview';

export function VideoEditor({ item }: { item: VideoItem }): ReactElement {
    const { tw } = useTheme();
    const { composer, device } = useServices();
    const { path, durationMs } = item.source;
    const uri = device.files.resolveUri(path);
    const editor = useTrimEditor(uri, durationMs, item.edits);
    const [isAdjusting, setIsAdjusting] = useState(false);
    const isLongClip = durationMs > getViewportLengthMs(durationMs);

    return (
        <>
            <EditorHeader
                title="Trim video"
                hasChanges={editor.hasChanges}
                onSave={() => composer.setTrimRange(item.id, editor.range)}
            />
            <VideoPreview videoSize={item.source} playback={editor.playback} />
            <View style={tw`flex-row items-center gap-1.5 pr-5 pl-2`}>
                <PlayPauseButton playback={editor.playback} />
                <SeekBar playback={editor.playback} />
            </View>
            <MeasuredView style={tw`mt-2 h-14`}>
                {(size) => <Filmstrip videoUri={uri} editor={editor} size={size} />}
            </MeasuredView>
            {isLongClip && <ClipOverview editor={editor} />}
            <View style={[tw`gap-2`, !isLongClip && tw`pt-3`]}>
                <TrimSummary range={editor.range} />
                {isAdjusting && <TrimStepButtons editor={editor} />}
            </View>
            <EditorToolbar item={item} canReset={editor.canReset} onReset={editor.resetRange}>
                <EditorTool
                    icon="swap-horizontal-outline"
                    label="Adjust"
                    isExpanded={isAdjusting}
                    onPress={() => setIsAdjusting(!isAdjusting)}
                />
            </EditorToolbar>
        </>
    );
}
