import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';
import { useAddFromGallery } from '@/hooks/useAddFromGallery';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { useTrayItems } from '@/hooks/useDrafts';
import { CameraTray } from './CameraTray';
import { ModeSwitch } from './ModeSwitch';
import { RecordingProgress } from './RecordingProgress';
import { ShutterButton } from './ShutterButton';
import type { CameraSettings } from './useCameraSettings';
import type { Capture } from './useCapture';

interface CameraControlsProps {
    settings: CameraSettings;
    capture: Capture;
    /** False without the permission, and after a failure. The gallery and the tray still work. */
    isCameraAvailable: boolean;
    isCameraReady: boolean;
}

/** The controls at the bottom. A recording leaves only its progress and the shutter. */
export function CameraControls(props: CameraControlsProps): ReactElement {
    const { settings, capture, isCameraAvailable, isCameraReady } = props;
    const { tw } = useTheme();
    const paddingBottom = useBottomPadding();
    const items = useTrayItems();
    const { addFromGallery, isAdding } = useAddFromGallery();
    const isRecording = capture.status === 'recording';
    const isBusy = isAdding || capture.status !== 'idle';

    return (
        <View style={[tw`gap-2`, { paddingBottom }]}>
            {isRecording ? (
                <RecordingProgress />
            ) : (
                <>
                    {(items.length > 0 || isBusy) && <CameraTray items={items} isAdding={isBusy} />}
                    {isCameraAvailable && (
                        <ModeSwitch
                            selectedMode={settings.mode}
                            isDisabled={capture.status === 'takingPhoto'}
                            onSelect={settings.selectMode}
                        />
                    )}
                </>
            )}
            <View style={tw`flex-row items-center px-4`}>
                <View style={tw`flex-1`}>
                    {!isRecording && (
                        <IconButton
                            icon="images-outline"
                            accessibilityLabel="Choose from gallery"
                            onPress={addFromGallery}
                            style={tw`size-12 rounded-xl border-2 border-white`}
                        />
                    )}
                </View>
                <ShutterButton
                    mode={settings.mode}
                    isRecording={isRecording}
                    isDisabled={!isCameraReady && !isRecording}
                    onPress={capture.pressShutter}
                />
                <View style={tw`flex-1 items-end`}>
                    {!isRecording && items.length > 0 && (
                        <Button
                            label="Next"
                            size="medium"
                            maxFontScale={MAX_CONTROL_FONT_SCALE}
                            isDisabled={isBusy}
                            onPress={() => router.navigate('/composer')}
                            style={tw`min-w-21 px-3`}
                        />
                    )}
                </View>
            </View>
        </View>
    );
}
