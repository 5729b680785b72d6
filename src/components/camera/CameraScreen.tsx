import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '@/components/ui/EmptyState';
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
import { CameraPermissionState } from './CameraPermissionState';
import { CameraTools } from './CameraTools';
import { MicrophoneNotice } from './MicrophoneNotice';
import { useCameraSettings } from './useCameraSettings';
import { useCapture } from './useCapture';
import { Viewfinder, type CameraStatus } from './Viewfinder';

export function CameraScreen(): ReactElement {
    const { tw } = useTheme();
    const insets = useSafeAreaInsets();
    const isCompactHeight = useIsCompactHeight();
    const permission = usePermission(useServices().device.camera.permission);
    const settings = useCameraSettings();
    const cameraRef = useRef<CameraHandle>(null);
    const capture = useCapture(cameraRef, settings.mode);
    const [cameraStatus, setCameraStatus] = useState<CameraStatus>('starting');
    const [retryCount, setRetryCount] = useState(0);

    const isGranted = permission.status === 'granted';
    const isCameraAvailable = isGranted && cameraStatus !== 'failed';
    const isRecording = capture.status === 'recording';

    return (
        <Screen>
            <View style={tw`flex-1 justify-end`}>
                {isGranted && capture.isCameraNeeded && (
                    <Viewfinder
                        key={retryCount}
                        cameraRef={cameraRef}
                        settings={settings}
                        isDimmed={capture.status === 'takingPhoto'}
                        onStatusChange={setCameraStatus}
                    />
                )}
                {permission.status !== null && !isCameraAvailable && (
                    <View style={[tw`flex-1`, { paddingTop: insets.top }]}>
                        {isGranted ? (
                            <EmptyState
                                icon="camera-outline"
                                title="Couldn't start the camera"
                                message="Another app may be using it. You can still choose from your gallery."
                                action={{
                                    label: 'Retry',
                                    icon: 'refresh',
                                    onPress: () => setRetryCount(retryCount + 1),
                                }}
                            />
                        ) : (
                            <CameraPermissionState
                                permission={permission}
                                explanation="Pinfolk needs it to take photos and videos. Your gallery works without it."
                            />
                        )}
                    </View>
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
                    isCameraReady={cameraStatus === 'ready'}
                />
            </View>
        </Screen>
    );
}
