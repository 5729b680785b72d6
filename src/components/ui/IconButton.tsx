import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { useTheme } from '@/contexts/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
    icon: IconName;
    accessibilityLabel: string;
    onPress(): void;
    iconSize?: number;
    color?: ColorName;
    isDisabled?: boolean;
    style?: StyleProp<ViewStyle>;
    /** An overlay, such as an unread dot. */
    children?: ReactNode;
}

export function IconButton(props: IconButtonProps): ReactElement {
    const { tw } = useTheme();
    return (
        <Touchable
            aria-label={props.accessibilityLabel}
            disabled={props.isDisabled}
            onPress={() => props.onPress()}
            style={[
                tw`size-11 items-center justify-center rounded-full`,
                props.isDisabled && tw`opacity-40`,
                props.style,
            ]}>
            <Icon name={props.icon} size={props.iconSize} color={props.color} />
            {props.children}
        </Touchable>
    );
}
