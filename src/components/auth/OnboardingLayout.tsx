import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandScreen } from '@/components/ui/BrandScreen';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { useTheme } from '@/contexts/ThemeContext';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';

/** Anchors the content at the top, so that an inline error moves nothing above it. */
export function OnboardingLayout({ children }: { children: ReactNode }): ReactElement {
    const { tw } = useTheme();
    const spacing = useIsCompactHeight() ? 'gap-6 px-5 pt-6' : 'gap-12 px-7 pt-22';
    const insets = useSafeAreaInsets();
    const paddingBottom = useBottomPadding();

    return (
        <BrandScreen>
            <View style={{ height: insets.top }} />
            <FormScrollView contentContainerStyle={[tw`${spacing}`, { paddingBottom }]}>
                {children}
            </FormScrollView>
        </BrandScreen>
    );
}
