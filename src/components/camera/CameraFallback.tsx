import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '@/components/ui/EmptyState';
import { useTheme } from '@/contexts/ThemeContext';
import { useTrayItems } from '@/hooks/useDrafts';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import type { PermissionState } from '@/hooks/usePermission';
import { CameraPermissionState } from './CameraPermissionState';

interface CameraFallbackProps {
    permission: PermissionState;
    onRetry(): void;
}

/** Replaces the viewfinder without the permission, or when the camera failed to start. */
export function CameraFallback({ permission, onRetry }: CameraFallbackProps): ReactElement {
    const { tw } = useTheme();
    const insets = useSafeAreaInsets();
    const isCompactHeight = useIsCompactHeight();
    const hasIllustration = useTrayItems().length === 0 || !isCompactHeight;

    return (
        <View style={[tw`flex-1`, { paddingTop: insets.top }]}>
            {permission.status === 'granted' ? (
                <EmptyState
                    icon="camera-outline"
                    title="Camera didn't start"
                    message="Another app may be using it. You can still choose from your gallery."
                    action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
                    hasIllustration={hasIllustration}
                />
            ) : (
                <CameraPermissionState
                    permission={permission}
                    explanation="Pinfolk needs it to take photos and videos. Your gallery works without it."
                    hasIllustration={hasIllustration}
                />
            )}
        </View>
    );
}
