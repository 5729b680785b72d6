import type { Post } from '@pinfolk/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';
import { formatPostPlace } from '@/lib/postText';
import { buildCityHref, buildMapHref } from '@/lib/routes';
import { navigateToTab } from '@/services/navigation';

interface PlaceChipProps {
    post: Post;
    maxLineCount?: number;
}

/** Opens the City Thread, or the Map for a place that is in no city. */
export function PlaceChip({ post, maxLineCount = 1 }: PlaceChipProps): ReactElement | null {
    const { id, place } = post;
    const { tw } = useTheme();
    if (!place) return null;
    const { cityKey } = place;

    return (
        <Touchable
            role="link"
            aria-label={formatPostPlace(place)}
            onPress={() =>
                cityKey ? router.navigate(buildCityHref(cityKey)) : navigateToTab(buildMapHref(id))
            }
            style={tw`min-h-11 max-w-full justify-center self-start py-1.5`}>
            <View
                style={tw`flex-row items-center gap-1.5 rounded-2xl border border-translucent bg-scrim-light py-1.5 pr-3 pl-2.5`}>
                <Icon name="location-sharp" size={14} color="primary" />
                <Text
                    variant="metadata"
                    weight="semibold"
                    numberOfLines={maxLineCount}
                    maxFontScale={MAX_CONTROL_FONT_SCALE}
                    style={tw`shrink`}>
                    {formatPostPlace(place)}
                </Text>
            </View>
        </Touchable>
    );
}
