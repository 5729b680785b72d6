import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { create, plugin, type TailwindFn } from 'twrnc';
import { COLORS_BY_SCHEME, type Colors, type ColorScheme } from '@/constants/colors';

interface Theme {
    colorScheme: ColorScheme;
    colors: Colors;
    /** Resolves semantic classes, such as `bg-canvas`, for this scheme; `dark:` is never needed. */
    tw: TailwindFn;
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
    return { colorScheme, colors, tw };
}

const THEMES = { light: createTheme('light'), dark: createTheme('dark') };

const ThemeContext = createContext(THEMES.dark);

interface ThemeScopeProps {
    colorScheme: ColorScheme;
    children: ReactNode;
}

/** Sets the color scheme of a subtree. Nest one to keep a screen dark in both appearances. */
export function ThemeScope({ colorScheme, children }: ThemeScopeProps): ReactElement {
    return <ThemeContext value={THEMES[colorScheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
    return use(ThemeContext);
}
