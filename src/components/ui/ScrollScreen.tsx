import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { Header } from './Header';
import { Screen } from './Screen';

interface ScrollScreenProps {
    title: string;
    children: ReactNode;
}

/** A stack screen of a header over scrolling content. */
export function ScrollScreen({ title, children }: ScrollScreenProps): ReactElement {
    const { tw } = useTheme();
    const paddingBottom = useBottomPadding();
    return (
        <Screen>
            <Header title={title} />
            <ScrollView contentContainerStyle={[tw`grow`, { paddingBottom }]}>
                {children}
            </ScrollView>
        </Screen>
    );
}
