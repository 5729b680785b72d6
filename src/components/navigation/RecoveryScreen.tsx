import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { EmptyState } from '@/components/ui/EmptyState';
import { useServices } from '@/contexts/ServicesContext';
import { ThemeScope, useTheme } from '@/contexts/ThemeContext';
import { reportError } from '@/services/crashReporting';

/** Replaces the whole app after a render error. `retry` mounts it again. */
export function RecoveryScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
    const { tw } = useTheme();
    const { device, clearQueryCache } = useServices();

    useEffect(() => {
        reportError(device.crashReporter, error);
        SplashScreen.hide();
    }, [device, error]);

    async function restartApp(): Promise<void> {
        // A cached response that caused the error would cause it again, before any refetch.
        await clearQueryCache();
        await retry();
    }

    return (
        <SafeAreaView style={tw`flex-1 bg-canvas`}>
            <StatusBar style="light" />
            <ThemeScope colorScheme="dark">
                <EmptyState
                    icon="bandage-outline"
                    title="Something went wrong"
                    message="Your posts and drafts are safe."
                    action={{ label: 'Restart', icon: 'refresh', onPress: restartApp }}
                />
            </ThemeScope>
        </SafeAreaView>
    );
}
