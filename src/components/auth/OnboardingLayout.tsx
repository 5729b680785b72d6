import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandScreen } from '@/components/ui/BrandScreen';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { useTheme } from '@/contexts/ThemeContext';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';

/** Anchors the content at the top, so that an inline error moves nothing above it. */
export function OnboardingLayout({ children }: { children: ReactNode }): ReactElement {
    const { tw } = useTheme();
    const isCompact = useIsCompactHeight();
    const paddingTop = useSafeAreaInsets().top + (isCompact ? 20 : 88);
    const paddingBottom = useBottomPadding();

    return (
        <BrandScreen>
            <FormScrollView
                contentContainerStyle={[
                    tw`px-7 ${isCompact ? 'gap-6' : 'gap-12'}`,
                    { paddingTop, paddingBottom },
                ]}>
                {children}
            </FormScrollView>
        </BrandScreen>
    );
}
