import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import { formatGroupSummary, formatGroupTitle, type PinGroup } from '@/lib/map/cityGroups';
import { PinThumbnail } from './PinThumbnail';

interface CityCardProps {
    pins: PinGroup;
    maxFontScale?: number;
    onPress(): void;
    style: StyleProp<ViewStyle>;
}

export function CityCard({ pins, maxFontScale, onPress, style }: CityCardProps): ReactElement {
    const { tw } = useTheme();
    const title = formatGroupTitle(pins);
    const summary = formatGroupSummary(pins);

    return (
        <Touchable
            aria-label={`${title}, ${summary}`}
            onPress={() => onPress()}
            style={[tw`flex-row items-center gap-3 rounded-2xl p-2 pr-4`, style]}>
            <PinThumbnail pin={pins[0]} style={tw`size-15 rounded-xl`} />
            <View style={tw`shrink`}>
                <Text weight="bold" numberOfLines={1} maxFontScale={maxFontScale}>
                    {title}
                </Text>
                <Text variant="metadata" color="label-secondary" maxFontScale={maxFontScale}>
                    {summary}
                </Text>
            </View>
        </Touchable>
    );
}
