import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BRAND_GRADIENT } from '@/constants/colors';
import { ThemeScope } from '@/contexts/ThemeContext';
import { Screen } from './Screen';

/** A screen on the brand gradient, dark in both appearances. */
export function BrandScreen({ children }: { children: ReactNode }): ReactElement {
    return (
        <ThemeScope colorScheme="dark">
            <Screen>
                <LinearGradient
                    colors={BRAND_GRADIENT}
                    start={{ x: 0.2, y: 0 }}
                    end={{ x: 0.8, y: 1 }}
                    style={StyleSheet.absoluteFill}
                />
                {children}
            </Screen>
        </ThemeScope>
    );
}
