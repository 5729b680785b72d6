import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface SheetHeaderProps {
    title: string;
    subtitle?: string;
    onClose(): void;
}

/** The fixed top of a sheet that holds a list. */
export function SheetHeader({ title, subtitle, onClose }: SheetHeaderProps): ReactElement {
    const { tw } = useTheme();
    return (
        <View style={tw`hairline-b flex-row items-center border-separator pr-2 pb-2 pl-13`}>
            <View style={tw`flex-1`}>
                <Text
                    role="heading"
                    variant="header"
                    isCentered
                    maxFontScale={MAX_CONTROL_FONT_SCALE}>
                    {title}
                </Text>
                {subtitle !== undefined && (
                    <Text
                        variant="metadata"
                        color="label-secondary"
                        isCentered
                        maxFontScale={MAX_CONTROL_FONT_SCALE}>
                        {subtitle}
                    </Text>
                )}
            </View>
            <IconButton
                icon="close"
                color="label-secondary"
                accessibilityLabel="Close"
                onPress={onClose}
            />
        </View>
    );
}
