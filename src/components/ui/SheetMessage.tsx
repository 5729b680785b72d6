import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsCompactWidth } from '@/hooks/useIsCompactWidth';
import { IconTile, type IconTileProps } from './IconTile';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface SheetMessageProps extends Pick<IconTileProps, 'icon' | 'tone'> {
    title: string;
    message: string;
}

/** The content of a sheet that asks one question or reports one result. */
export function SheetMessage({ icon, tone, title, message }: SheetMessageProps): ReactElement {
    const { tw } = useTheme();
    const isCompact = useIsCompactWidth();
    useAnnouncement(title);

    return (
        <View style={tw`items-center gap-2 px-6 py-3`}>
            {!isCompact && (
                <View style={tw`mb-2`}>
                    <IconTile icon={icon} tone={tone} size={64} />
                </View>
            )}
            <Text role="heading" variant={isCompact ? 'header' : 'title'} isCentered>
                {title}
            </Text>
            <Text variant={isCompact ? 'metadata' : 'caption'} color="label-secondary" isCentered>
                {message}
            </Text>
        </View>
    );
}
