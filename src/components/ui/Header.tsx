import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/contexts/ThemeContext';
import { navigateBack } from '@/services/navigation';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
    title?: string;
    /** `close` is for a task that the member finishes or abandons, `none` for a tab. */
    dismissal?: 'back' | 'close' | 'none';
    onDismiss?(): void;
    /** An IconButton, or a plain medium Button. */
    action?: ReactNode;
    hasSeparator?: boolean;
}

/** The top bar of a stack screen, status bar inset included. */
export function Header(props: HeaderProps): ReactElement {
    const { title, dismissal = 'back', onDismiss = navigateBack, hasSeparator = true } = props;
    const { tw } = useTheme();
    const insets = useSafeAreaInsets();

    return (
        <View style={[{ paddingTop: insets.top }, hasSeparator && tw`hairline-b border-separator`]}>
            <View style={tw`min-h-13 flex-row items-center px-1.5`}>
                <View style={tw`min-w-11 grow basis-0 items-start`}>
                    {dismissal !== 'none' && (
                        <IconButton
                            icon={dismissal === 'back' ? 'chevron-back' : 'close'}
                            iconSize={26}
                            accessibilityLabel={dismissal === 'back' ? 'Back' : 'Close'}
                            onPress={onDismiss}
                        />
                    )}
                </View>
                {title !== undefined && (
                    <Text
                        role="heading"
                        variant="header"
                        numberOfLines={1}
                        maxFontScale={1.3}
                        style={tw`shrink px-1`}>
                        {title}
                    </Text>
                )}
                <View style={tw`min-w-11 grow basis-0 flex-row justify-end`}>{props.action}</View>
            </View>
        </View>
    );
}
