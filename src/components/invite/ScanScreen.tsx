import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { CameraPermissionState } from '@/components/camera/CameraPermissionState';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { usePermission } from '@/hooks/usePermission';
import { ScanResultSheet } from './ScanResultSheet';
import { useQrScan } from './useQrScan';
import { Viewfinder } from './Viewfinder';

export function ScanScreen(): ReactElement {
    const { tw } = useTheme();
    const { camera } = useServices().device;
    const paddingBottom = useBottomPadding();
    const isActive = useIsScreenActive();
    const permission = usePermission(camera.permission);
    const scan = useQrScan();
    const [isTorchOn, setIsTorchOn] = useState(false);
    const isGranted = permission.status === 'granted';

    const torchButton = (
        <IconButton
            icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
            color={isTorchOn ? 'primary' : 'label'}
            accessibilityLabel={isTorchOn ? 'Turn the light off' : 'Turn the light on'}
            onPress={() => setIsTorchOn(!isTorchOn)}
        />
    );

    return (
        <Screen>
            {isGranted && isActive && (
                <View style={tw`absolute inset-0`}>
                    <camera.QrScannerView isTorchOn={isTorchOn} onScan={scan.handlePayload} />
                </View>
            )}
            <View style={tw`bg-scrim`}>
                <Header
                    title="Scan QR"
                    dismissal="close"
                    hasSeparator={false}
                    action={isGranted && torchButton}
                />
            </View>
            <View style={tw`flex-1`}>
                {isGranted && <Viewfinder />}
                {!isGranted && permission.status !== null && (
                    <CameraPermissionState
                        permission={permission}
                        explanation="Pinfolk needs the camera to scan a friend's code."
                    />
                )}
            </View>
            <View style={[tw`flex-row flex-wrap gap-2 bg-scrim px-5 pt-4`, { paddingBottom }]}>
                <Button
                    label="Choose image"
                    icon="images-outline"
                    variant="translucent"
                    size="medium"
                    maxFontScale={MAX_CONTROL_FONT_SCALE}
                    onPress={scan.scanSavedImage}
                    style={tw`grow px-2`}
                />
                <Button
                    label="My QR"
                    icon="qr-code-outline"
                    variant="translucent"
                    size="medium"
                    maxFontScale={MAX_CONTROL_FONT_SCALE}
                    onPress={() => router.replace('/my-qr')}
                    style={tw`grow px-2`}
                />
            </View>
            {scan.result && (
                <ScanResultSheet
                    result={scan.result}
                    follow={scan.follow}
                    onClose={scan.resumeScanning}
                />
            )}
        </Screen>
    );
}
