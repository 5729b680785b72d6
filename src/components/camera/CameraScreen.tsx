import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { Overlay } from '@/components/ui/Overlay';
import { Screen } from '@/components/ui/Screen';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { CameraHandle } from '@/device/camera';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { usePermission } from '@/hooks/usePermission';
import { navigateBack } from '@/services/navigation';
import { CameraControls } from './CameraControls';
import { CameraFallback } from './CameraFallback';
import { CameraTools } from './CameraTools';
import { MicrophoneNotice } from './MicrophoneNotice';
import { useCameraSettings } from './useCameraSettings';
import { useCapture } from './useCapture';
import { Viewfinder } from './Viewfinder';

export function CameraScreen(): ReactElement {
    const { tw } = useTheme();
    const insets = useSafeAreaInsets();
    const isCompactHeight = useIsCompactHeight();
    const { composer, device } = useServices();
    const permission = usePermission(device.camera.permission);
    const settings = useCameraSettings();
    const cameraRef = useRef<CameraHandle>(null);
    const capture = useCapture(cameraRef, settings.mode);
    const [isCameraReady, setIsCameraReady] = useState(false);
    const [hasFailed, setHasFailed] = useState(false);

    useEffect(() => composer.clearAbandonedPlace(), [composer]);

    const isCameraAvailable = permission.status === 'granted' && !hasFailed;
    const isRecording = capture.status === 'recording';

    return (
        <Screen>
            <View style={tw`flex-1 justify-end`}>
                {isCameraAvailable && capture.isCameraNeeded && (
                    <Viewfinder
                        cameraRef={cameraRef}
                        settings={settings}
                        isDimmed={capture.status === 'takingPhoto'}
                        onReadyChange={setIsCameraReady}
                        onError={() => setHasFailed(true)}
                    />
                )}
                {permission.status !== null && !isCameraAvailable && (
                    <CameraFallback permission={permission} onRetry={() => setHasFailed(false)} />
                )}
                <Overlay
                    style={[tw`inset-x-3 flex-row items-start gap-3`, { top: insets.top + 4 }]}>
                    {!isRecording && (
                        <IconButton
                            icon="close"
                            iconSize={26}
                            accessibilityLabel="Close"
                            onPress={navigateBack}
                            style={tw`bg-scrim`}
                        />
                    )}
                    {isCameraAvailable && settings.mode === 'video' && settings.isMuted && (
                        <MicrophoneNotice isRecording={isRecording} />
                    )}
                </Overlay>
                {isCameraAvailable && (
                    <Overlay
                        style={[tw`right-3`, { top: isCompactHeight ? insets.top + 76 : '28%' }]}>
                        <CameraTools settings={settings} isCapturing={capture.status !== 'idle'} />
                    </Overlay>
                )}
                <CameraControls
                    settings={settings}
                    capture={capture}
                    isCameraAvailable={isCameraAvailable}
                    isCameraReady={isCameraReady}
                />
            </View>
        </Screen>
    );
}
