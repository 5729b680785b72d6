import { createContext, use, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { create, plugin, type TailwindFn } from 'twrnc';
import { COLORS_BY_SCHEME, type Colors, type ColorScheme } from '@/constants/colors';
import { MAX_FONT_SCALE } from '@/constants/typography';

interface Theme {
    colorScheme: ColorScheme;
    colors: Colors;
    /** Resolves semantic classes, such as `bg-canvas`, for this scheme; `dark:` is never needed. */
    tw: TailwindFn;
    /** The system's text size as a multiple of the default, at most `MAX_FONT_SCALE`. */
    fontScale: number;
}

const customUtilities = plugin(({ addUtilities }) => {
    addUtilities({
        elevated: { boxShadow: '0 2px 12px rgba(0, 0, 0, 0.16)' },
        raised: { boxShadow: '0 1px 4px rgba(0, 0, 0, 0.28)' },
        'hairline-t': { borderTopWidth: StyleSheet.hairlineWidth },
        'hairline-b': { borderBottomWidth: StyleSheet.hairlineWidth },
    });
});

function createTheme(colorScheme: ColorScheme): Theme {
    const colors = COLORS_BY_SCHEME[colorScheme];
    const tw = create({ theme: { extend: { colors } }, plugins: [customUtilities] });
    return { colorScheme, colors, tw, fontScale: 1 };
}

const THEMES = { light: createTheme('light'), dark: createTheme('dark') };

const ThemeContext = createContext(THEMES.dark);

interface ThemeScopeProps {
    colorScheme: ColorScheme;
    children: ReactNode;
}

/** Sets the color scheme of a subtree. Nest one to keep a screen dark in both appearances. */
export function ThemeScope({ colorScheme, children }: ThemeScopeProps): ReactElement {
    const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
    const theme = useMemo(() => ({ ...THEMES[colorScheme], fontScale }), [colorScheme, fontScale]);
    return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
    return use(ThemeContext);
}
