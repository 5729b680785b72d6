import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';

interface TouchableProps extends Omit<PressableProps, 'style'> {
    style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button for screen readers, dimmed while pressed. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactElement {
    const { tw } = useTheme();
    return (
        <Pressable
            role="button"
            style={({ pressed }) => [style, pressed && tw`opacity-60`]}
            {...pressableProps}
        />
    );
}
