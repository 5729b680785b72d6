import type { ReactElement } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Overlay } from '@/components/ui/Overlay';
import { ANIMATION_DURATION_MS } from '@/constants/motion';
import { useTheme } from '@/contexts/ThemeContext';
import { navigateBack } from '@/services/navigation';

interface CityThreadHeaderProps {
    cityName: string;
    isCoverVisible: boolean;
}

/** A back button on the cover, which becomes a bar once the cover has scrolled away. */
export function CityThreadHeader({
    cityName,
    isCoverVisible,
}: CityThreadHeaderProps): ReactElement {
    const { tw } = useTheme();
    const insets = useSafeAreaInsets();

    if (isCoverVisible) {
        return (
            <Overlay
                style={[
                    tw`inset-x-3 flex-row items-center justify-between`,
                    { top: insets.top + 4 },
                ]}>
                <IconButton
                    icon="chevron-back"
                    color="white"
                    accessibilityLabel="Back"
                    onPress={navigateBack}
                    style={tw`bg-black/40 pr-0.5`}
                />
                <OfflineBanner style={tw`rounded-full px-3.5`} />
            </Overlay>
        );
    }
    return (
        <Animated.View
            entering={FadeIn.duration(ANIMATION_DURATION_MS)}
            style={tw`absolute inset-x-0 top-0 bg-canvas`}>
            <Header title={cityName} />
            <OfflineBanner />
        </Animated.View>
    );
}
