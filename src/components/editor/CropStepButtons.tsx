import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { useTheme } from '@/contexts/ThemeContext';
import { moveCrop, scaleCrop } from '@/lib/cropDrag';
import type { PhotoEditorState } from './usePhotoEditor';

/** The distance of one step, as a fraction of the image's short edge. */
const STEP_FRACTION = 0.05;

const MOVEMENTS = [
    { icon: 'arrow-back', label: 'Move crop left', x: -1, y: 0 },
    { icon: 'arrow-up', label: 'Move crop up', x: 0, y: -1 },
    { icon: 'arrow-down', label: 'Move crop down', x: 0, y: 1 },
    { icon: 'arrow-forward', label: 'Move crop right', x: 1, y: 0 },
] as const;

const SCALINGS = [
    { icon: 'remove', label: 'Make crop smaller', factor: 0.9 },
    { icon: 'add', label: 'Make crop larger', factor: 1 / 0.9 },
] as const;

/** The alternative to dragging the crop frame. */
export function CropStepButtons({ editor }: { editor: PhotoEditorState }): ReactElement {
    const { tw } = useTheme();
    const { imageSize, setCrop } = editor;
    const { crop, ratio } = editor.edits;
    const stepPx = Math.min(imageSize.width, imageSize.height) * STEP_FRACTION;

    return (
        <View style={tw`flex-row justify-center gap-3`}>
            <View style={tw`flex-row rounded-full bg-fill px-1`}>
                {MOVEMENTS.map(({ icon, label, x, y }) => (
                    <IconButton
                        key={icon}
                        icon={icon}
                        iconSize={20}
                        accessibilityLabel={label}
                        onPress={() =>
                            setCrop(moveCrop(crop, { x: x * stepPx, y: y * stepPx }, imageSize))
                        }
                    />
                ))}
            </View>
            <View style={tw`flex-row rounded-full bg-fill px-1`}>
                {SCALINGS.map(({ icon, label, factor }) => (
                    <IconButton
                        key={icon}
                        icon={icon}
                        iconSize={22}
                        accessibilityLabel={label}
                        onPress={() => setCrop(scaleCrop(crop, factor, { imageSize, ratio }))}
                    />
                ))}
            </View>
        </View>
    );
}
