import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';

interface ScreenProps {
    /** By default, the style that contrasts with the canvas. */
    statusBarStyle?: 'light' | 'dark';
    children: ReactNode;
}

/** The root of every screen. It applies no insets: Header, Footer and lists do. */
export function Screen({ statusBarStyle, children }: ScreenProps): ReactElement {
    const { tw, colorScheme } = useTheme();
    const isFocused = useIsFocused();
    const defaultStyle = colorScheme === 'dark' ? 'light' : 'dark';

    return (
        <View style={tw`flex-1 bg-canvas`}>
            {isFocused && <StatusBar style={statusBarStyle ?? defaultStyle} />}
            {children}
        </View>
    );
}
