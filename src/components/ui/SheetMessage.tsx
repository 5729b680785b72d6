import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { IconTile, type IconTileProps } from './IconTile';
import { Text } from './Text';

export interface SheetMessageProps extends Pick<IconTileProps, 'icon' | 'tone'> {
    title: string;
    message: string;
}

/** The content of a sheet that asks one question or reports one result. */
export function SheetMessage({ icon, tone, title, message }: SheetMessageProps): ReactElement {
    const { tw } = useTheme();
    return (
        <View aria-live="polite" style={tw`items-center gap-2 px-6 pt-3 pb-3`}>
            <IconTile icon={icon} tone={tone} size={64} />
            <Text role="heading" variant="title" isCentered style={tw`mt-2`}>
                {title}
            </Text>
            <Text variant="caption" color="label-secondary" isCentered>
                {message}
            </Text>
        </View>
    );
}
