import type { ReactElement } from 'react';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';

interface EditorToolProps {
    icon: IconName;
    label: string;
    accessibilityLabel?: string;
    /** Set on a tool that shows and hides a panel. */
    isExpanded?: boolean;
    isDisabled?: boolean;
    onPress(): void;
}

/** A button of the editor's toolbar. */
export function EditorTool(props: EditorToolProps): ReactElement {
    const { icon, label, isExpanded, isDisabled } = props;
    const { tw } = useTheme();
    const color = isExpanded ? 'primary-text' : 'label';

    return (
        <Touchable
            aria-label={props.accessibilityLabel ?? label}
            aria-expanded={isExpanded}
            disabled={isDisabled}
            onPress={() => props.onPress()}
            style={[
                tw`max-w-28 min-w-16 grow items-center gap-1 py-1`,
                isDisabled && tw`opacity-40`,
            ]}>
            <Icon name={icon} color={color} />
            <Text variant="badge" color={color} isCentered maxFontScale={MAX_CONTROL_FONT_SCALE}>
                {label}
            </Text>
        </Touchable>
    );
}
