import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/contexts/ThemeContext';
import { clamp } from '@/lib/clamp';
import type { CameraSettings } from './useCameraSettings';

const ZOOM_STEP_COUNT = 6;
const ICONS_BY_FLASH = { off: 'flash-off-outline', on: 'flash', auto: 'flash-outline' } as const;

interface CameraToolsProps {
    settings: CameraSettings;
    isCapturing: boolean;
}

/** The column of tools on the right edge. Its zoom buttons are the alternative to pinching. */
export function CameraTools({ settings, isCapturing }: CameraToolsProps): ReactElement {
    const { tw } = useTheme();
    const { facing, flash, zoom } = settings;

    function stepZoom(stepCount: number): void {
        const stepIndex = Math.round(zoom * ZOOM_STEP_COUNT) + stepCount;
        settings.setZoom(clamp(stepIndex / ZOOM_STEP_COUNT, 0, 1));
    }

    return (
        <View style={tw`gap-3`}>
            <IconButton
                icon="camera-reverse-outline"
                accessibilityLabel={`Switch to ${facing === 'back' ? 'front' : 'back'} camera`}
                // Flipping restarts the capture session, which would abort the capture.
                isDisabled={isCapturing}
                onPress={settings.flipCamera}
                style={tw`bg-scrim`}
            />
            <IconButton
                icon={ICONS_BY_FLASH[flash]}
                iconSize={22}
                color={flash === 'on' ? 'primary' : 'label'}
                accessibilityLabel={`Flash: ${flash}`}
                isDisabled={!settings.isFlashAvailable}
                onPress={settings.cycleFlash}
                style={tw`bg-scrim`}>
                {flash === 'auto' && (
                    <Text
                        variant="badge"
                        weight="bold"
                        maxFontScale={1}
                        style={tw`absolute right-2 bottom-1.5`}>
                        A
                    </Text>
                )}
            </IconButton>
            <View style={tw`rounded-full bg-scrim`}>
                <IconButton
                    icon="add"
                    accessibilityLabel="Zoom in"
                    isDisabled={zoom === 1}
                    onPress={() => stepZoom(1)}
                />
                <IconButton
                    icon="remove"
                    accessibilityLabel="Zoom out"
                    isDisabled={zoom === 0}
                    onPress={() => stepZoom(-1)}
                />
            </View>
        </View>
    );
}
