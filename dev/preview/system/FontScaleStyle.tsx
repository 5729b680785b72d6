import type { ReactElement } from 'react';
import { MAX_SCALED_FONT_SIZE, TEXT_VARIANTS } from '@/constants/typography';
import { useSettings } from '../settings';

/**
 * Simulates the system text size by overriding the inline styles of the text variants.
 * react-native-web drops `allowFontScaling` and `maxFontSizeMultiplier`, so text with a lower cap of
 * its own is scaled in full, and `useWindowDimensions().fontScale` stays 1.
 */
export function FontScaleStyle(): ReactElement | null {
    const fontScale = useSettings((settings) => settings.fontScale);
    if (fontScale === 1) return null;

    const rules = Object.values(TEXT_VARIANTS).map(({ fontSize, lineHeight }) => {
        const scale = Math.min(fontScale, MAX_SCALED_FONT_SIZE / fontSize);
        return `[style*="font-size: ${fontSize}px"]:not([style*="ionicons" i]) {
            font-size: ${fontSize * scale}px !important;
            &[style*="line-height"] { line-height: ${lineHeight * scale}px !important; }
        }`;
    });
    return <style>{rules.join('\n')}</style>;
}
