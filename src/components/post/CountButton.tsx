import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';

/** `column` is the Feed's layout, with the count under the icon. */
export type ActionLayout = 'column' | 'row';

export const ACTION_ICON_SIZES: Record<ActionLayout, number> = { column: 31, row: 26 };

interface CountButtonProps {
    icon: ReactElement;
    count: number;
    layout: ActionLayout;
    accessibilityLabel: string;
    onPress(): void;
}

export function CountButton(props: CountButtonProps): ReactElement {
    const { tw } = useTheme();
    const isColumn = props.layout === 'column';

    return (
        <Touchable
            aria-label={props.accessibilityLabel}
            onPress={() => props.onPress()}
            style={
                isColumn
                    ? tw`min-h-14 w-13 items-center pt-1.5`
                    : tw`min-h-11 min-w-15 flex-row items-center gap-1.5 px-2`
            }>
            {props.icon}
            {props.count > 0 && (
                <Text
                    variant={isColumn ? 'badge' : 'caption'}
                    weight="semibold"
                    maxFontScale={MAX_CONTROL_FONT_SCALE}>
                    {props.count}
                </Text>
            )}
        </Touchable>
    );
}
