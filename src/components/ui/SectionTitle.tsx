import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';

interface SectionTitleProps {
    title: string;
    action?: ButtonProps;
}

export function SectionTitle({ title, action }: SectionTitleProps): ReactElement {
    const { tw } = useTheme();
    return (
        <View style={tw`mt-4 min-h-9 flex-row items-center justify-between px-5`}>
            <Text
                role="heading"
                variant="metadata"
                weight="semibold"
                color="label-secondary"
                style={[tw`shrink uppercase`, { letterSpacing: 0.4 }]}>
                {title}
            </Text>
            {action && <Button variant="plain" size="small" style={tw`-mr-3.5`} {...action} />}
        </View>
    );
}
