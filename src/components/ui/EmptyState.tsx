import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { useIsCompactWidth } from '@/hooks/useIsCompactWidth';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { Illustration } from './Illustration';
import { Text } from './Text';

/** Below this window height, in units of the font scale, the action needs the illustration's room. */
const MIN_ILLUSTRATED_HEIGHT = 480;

interface EmptyStateProps {
    icon?: IconName;
    title: string;
    message: string;
    action?: ButtonProps;
    /** For use inside a list or scroll view. By default it fills its parent and scrolls. */
    isInline?: boolean;
    hasIllustration?: boolean;
}

export function EmptyState(props: EmptyStateProps): ReactElement {
    const { icon, title, message, action, hasIllustration = true } = props;
    const { tw } = useTheme();
    const { height, fontScale } = useWindowDimensions();
    const isCompact = useIsCompactHeight();
    const padding = useIsCompactWidth() ? 'p-5' : 'px-8 py-6';
    // An inline state shares the screen with the list's header.
    const hasRoom = props.isInline ? !isCompact : height / fontScale >= MIN_ILLUSTRATED_HEIGHT;

    const content = (
        <View style={tw`grow items-center justify-center gap-6 ${padding}`}>
            {hasIllustration && hasRoom && <Illustration icon={icon} />}
            <View style={tw`max-w-full gap-2`}>
                <Text role="heading" variant="title" isCentered>
                    {title}
                </Text>
                <Text color="label-secondary" isCentered>
                    {message}
                </Text>
            </View>
            {action && <Button style={tw`max-w-full px-7`} {...action} />}
        </View>
    );

    if (props.isInline) return content;
    return (
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={tw`grow`}>
            {content}
        </ScrollView>
    );
}
