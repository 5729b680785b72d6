import type { ReactElement, ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useTheme } from '@/contexts/ThemeContext';
import { useBottomPadding } from '@/hooks/useBottomPadding';

const KEYBOARD_GAP = 12;

/** Pins a screen's main button to the bottom, above the home bar or the keyboard. */
export function Footer({ children }: { children: ReactNode }): ReactElement {
    const { tw } = useTheme();
    const paddingBottom = useBottomPadding();
    return (
        <KeyboardStickyView
            offset={{ opened: paddingBottom - KEYBOARD_GAP }}
            style={[tw`hairline-t gap-2 border-separator bg-canvas px-5 pt-3`, { paddingBottom }]}>
            {children}
        </KeyboardStickyView>
    );
}
