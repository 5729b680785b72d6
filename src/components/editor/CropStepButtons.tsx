import type { ReactElement } from 'react';
import { View } from 'react-native';
import { STEP_DIRECTIONS, StepButtons } from '@/components/ui/StepButtons';
import { useTheme } from '@/contexts/ThemeContext';
import { moveCrop, scaleCrop } from '@/lib/cropDrag';
import type { PhotoEditorState } from './usePhotoEditor';

/** The distance of one step, as a fraction of the image's short edge. */
const STEP_FRACTION = 0.05;

const SCALE_STEPS = [
    { icon: 'remove', name: 'smaller', factor: 0.9 },
    { icon: 'add', name: 'larger', factor: 1 / 0.9 },
] as const;

/** The alternative to dragging the crop frame. */
export function CropStepButtons({ editor }: { editor: PhotoEditorState }): ReactElement {
    const { tw } = useTheme();
    const { imageSize, setCrop } = editor;
    const { crop, ratio } = editor.edits;
    const stepPx = Math.min(imageSize.width, imageSize.height) * STEP_FRACTION;

    const moveSteps = STEP_DIRECTIONS.map(({ icon, name, x, y }) => ({
        icon,
        accessibilityLabel: `Move crop ${name}`,
        onPress: () => setCrop(moveCrop(crop, { x: x * stepPx, y: y * stepPx }, imageSize)),
    }));
    const scaleSteps = SCALE_STEPS.map(({ icon, name, factor }) => ({
        icon,
        accessibilityLabel: `Make crop ${name}`,
        onPress: () => setCrop(scaleCrop(crop, factor, { imageSize, ratio })),
    }));

    return (
        <View style={tw`flex-row justify-center gap-3`}>
            <StepButtons steps={moveSteps} />
            <StepButtons steps={scaleSteps} />
        </View>
    );
}
