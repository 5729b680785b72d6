import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsCompactWidth } from '@/hooks/useIsCompactWidth';

export interface Topic {
    icon: IconName;
    title: string;
    text: string;
}

export function TopicList({ topics }: { topics: Topic[] }): ReactElement {
    const { tw } = useTheme();
    const isCompact = useIsCompactWidth();
    return (
        <View style={tw`gap-6 px-5 pt-6`}>
            {topics.map(({ icon, title, text }) => (
                <View key={title} style={tw`flex-row gap-3.5`}>
                    {!isCompact && <IconTile icon={icon} size={40} />}
                    <View style={tw`flex-1 gap-0.5`}>
                        <Text role="heading" weight="semibold">
                            {title}
                        </Text>
                        <Text variant="caption" color="label-secondary" selectable>
                            {text}
                        </Text>
                    </View>
                </View>
            ))}
        </View>
    );
}
