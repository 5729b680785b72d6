import { useCallback, useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ANIMATION_DURATION_MS } from '@/constants/motion';
import { useTheme } from '@/contexts/ThemeContext';
import type { LocalPhoto } from '@/device/localMedia';
import { dragCrop, findCropHandle, type CropHandle } from '@/lib/cropDrag';
import { fitSize } from '@/lib/cropGeometry';
import type { Rectangle, Size } from '@/lib/mediaEdits';
import { CropFrame } from './CropFrame';
import { RotatedPhoto } from './RotatedPhoto';
import type { PhotoEditorState } from './usePhotoEditor';

/** Keeps the frame's edges out of the zone of Android's back gesture. */
const PHOTO_MARGIN = 28;

interface CropCanvasProps {
    photo: LocalPhoto;
    editor: PhotoEditorState;
    size: Size;
    onError(): void;
}

/**
 * The photo under its crop frame. One gesture on the whole canvas serves all handles, so that
 * their touch targets reach past the frame and never overlap.
 */
export function CropCanvas({ photo, editor, size, onError }: CropCanvasProps): ReactElement {
    const { tw } = useTheme();
    const { imageSize, setCrop } = editor;
    const { crop, ratio, rotation } = editor.edits;

    const bounds = { width: size.width - 2 * PHOTO_MARGIN, height: size.height - PHOTO_MARGIN };
    const displaySize = fitSize(imageSize, bounds);
    const pointsPerPixel = displaySize.width / imageSize.width;
    const originX = (size.width - displaySize.width) / 2;
    const originY = (size.height - displaySize.height) / 2;

    const convertToPoints = useCallback(
        ({ x, y, width, height }: Rectangle): Rectangle => {
            'worklet';
            return {
                x: originX + x * pointsPerPixel,
                y: originY + y * pointsPerPixel,
                width: width * pointsPerPixel,
                height: height * pointsPerPixel,
            };
        },
        [originX, originY, pointsPerPixel],
    );

    const frame = useSharedValue(convertToPoints(crop));
    const activeHandle = useSharedValue<CropHandle | null>(null);

    useEffect(() => {
        frame.set(withTiming({ ...convertToPoints(crop) }, { duration: ANIMATION_DURATION_MS }));
    }, [frame, convertToPoints, crop]);

    function getDraggedCrop(event: { translationX: number; translationY: number }): Rectangle {
        'worklet';
        const handle = activeHandle.get();
        if (!handle) return crop;
        const x = event.translationX / pointsPerPixel;
        const y = event.translationY / pointsPerPixel;
        return dragCrop(crop, handle, { x, y }, { imageSize, ratio });
    }

    const pan = Gesture.Pan()
        .withTestId('crop-pan')
        .minDistance(0)
        .maxPointers(1)
        .onBegin((event) => activeHandle.set(findCropHandle(frame.get(), event)))
        .onUpdate((event) => frame.set(convertToPoints(getDraggedCrop(event))))
        .onEnd((event) => scheduleOnRN(setCrop, getDraggedCrop(event)));

    return (
        <GestureDetector gesture={pan}>
            <View
                accessible
                role="img"
                aria-label={`Photo, rotated ${rotation}°, cropped to ${crop.width} by ${crop.height}`}
                collapsable={false}
                style={[tw`items-center justify-center overflow-hidden`, size]}>
                <RotatedPhoto photo={photo} rotation={rotation} bounds={bounds} onError={onError} />
                <CropFrame frame={frame} />
            </View>
        </GestureDetector>
    );
}
