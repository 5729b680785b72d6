import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
    label: string;
    onPress(): void;
    /** Set, true or false, on each chip of a single choice; omit it for an action. */
    isSelected?: boolean;
    icon?: IconName;
    /** For a chip that lies on the map. */
    isElevated?: boolean;
    /** A smaller label, for a row of chips that must fit a narrow screen. */
    isDense?: boolean;
    maxFontScale?: number;
    style?: StyleProp<ViewStyle>;
}

export function Chip(props: ChipProps): ReactElement {
    const { label, isSelected, icon, isElevated } = props;
    const { tw } = useTheme();
    const color = isSelected ? 'on-primary' : 'label';

    return (
        <Touchable
            role={isSelected === undefined ? 'button' : 'radio'}
            aria-label={label}
            aria-checked={isSelected}
            hitSlop={4}
            onPress={() => props.onPress()}
            style={[
                tw`min-h-9 flex-row items-center gap-1.5 rounded-full bg-fill px-3.5 py-1`,
                isElevated && tw`elevated bg-sheet`,
                isSelected && tw`bg-primary`,
                props.style,
            ]}>
            {icon && <Icon name={icon} size={16} color={color} isScalable />}
            <Text
                variant={props.isDense ? 'metadata' : 'caption'}
                weight="semibold"
                color={color}
                maxFontScale={isElevated ? MAX_CONTROL_FONT_SCALE : props.maxFontScale}
                style={tw`shrink`}>
                {label}
            </Text>
        </Touchable>
    );
}
