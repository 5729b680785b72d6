import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
    title: string;
    subtitle?: string;
    icon?: IconName;
    /** In place of `icon`: an avatar, an icon tile or a thumbnail. */
    leading?: ReactNode;
    /** Content at the end of the row that is part of its tap target. */
    trailing?: ReactNode;
    /** A control of its own at the end of the row, which screen readers reach separately. */
    action?: ReactNode;
    /** Makes the row a radio button or a checkbox, with a mark. */
    selection?: { role: 'radio' | 'checkbox'; isSelected: boolean };
    hasChevron?: boolean;
    isDestructive?: boolean;
    /** Shows a spinner, and ignores presses. */
    isLoading?: boolean;
    onPress?(): void;
}

export function ListRow(props: ListRowProps): ReactElement {
    const { title, subtitle, icon, action, selection, onPress } = props;
    const { tw, colors, fontScale } = useTheme();
    const color = props.isDestructive ? 'destructive' : 'label';
    const rowStyle = tw`min-h-14 flex-1 flex-row items-center gap-3.5 py-2.5 pl-5 ${action ? 'pr-2' : 'pr-5'}`;

    const content = (
        <>
            {icon && <Icon name={icon} color={color} />}
            {props.leading}
            <View style={tw`flex-1`}>
                <Text weight="semibold" color={color} numberOfLines={Math.round(2 * fontScale)}>
                    {title}
                </Text>
                {subtitle ? (
                    <Text variant="metadata" color="label-secondary" numberOfLines={4}>
                        {subtitle}
                    </Text>
                ) : null}
            </View>
            {props.trailing}
            {props.isLoading && <ActivityIndicator color={colors[color]} />}
            {selection && (
                <Icon
                    name={selection.isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                    size={26}
                    color={selection.isSelected ? 'primary-text' : 'label-tertiary'}
                />
            )}
            {props.hasChevron && <Icon name="chevron-forward" size={18} color="label-tertiary" />}
        </>
    );

    return (
        <View style={tw`flex-row items-center`}>
            {onPress ? (
                <Touchable
                    role={selection?.role ?? 'button'}
                    aria-label={subtitle ? `${title}, ${subtitle}` : title}
                    aria-checked={selection?.isSelected}
                    aria-busy={props.isLoading}
                    disabled={props.isLoading}
                    onPress={() => onPress()}
                    style={rowStyle}>
                    {content}
                </Touchable>
            ) : (
                <View style={rowStyle}>{content}</View>
            )}
            {action && <View style={tw`pr-5`}>{action}</View>}
        </View>
    );
}
