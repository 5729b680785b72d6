import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { RootStack } from '@/components/navigation/RootStack';
import { SheetHost } from '@/components/ui/SheetHost';
import { ToastHost } from '@/components/ui/ToastHost';
import { useServices } from '@/contexts/ServicesContext';
import { ThemeScope } from '@/contexts/ThemeContext';
import { useAppearance } from '@/hooks/useAppearance';
import { useStartup } from '@/hooks/useStartup';

export { RecoveryScreen as ErrorBoundary } from '@/components/navigation/RecoveryScreen';

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactElement | null {
    const { queryClient } = useServices();
    const colorScheme = useAppearance();
    const { isReady } = useStartup();
    if (!isReady) return null;

    return (
        <GestureHandlerRootView>
            <KeyboardProvider>
                <QueryClientProvider client={queryClient}>
                    <ThemeScope colorScheme={colorScheme}>
                        <SheetHost>
                            <RootStack />
                        </SheetHost>
                    </ThemeScope>
                    <ThemeScope colorScheme="dark">
                        <ToastHost />
                    </ThemeScope>
                </QueryClientProvider>
            </KeyboardProvider>
        </GestureHandlerRootView>
    );
}
