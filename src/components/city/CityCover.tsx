import { RECENT_POST_DAYS, type Post } from '@pinfolk/contract';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MediaImage } from '@/components/ui/MediaImage';
import { Text } from '@/components/ui/Text';
import { BRAND_GRADIENT, COVER_SCRIM } from '@/constants/colors';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';
import { selectCoverItem } from '@/lib/cityThread';
import { getImageKey } from '@/lib/postMedia';

interface CityCoverProps {
    cityName: string;
    posts: Post[];
    /** Includes the status bar. */
    minHeight: number;
}

export function CityCover({ cityName, posts, minHeight }: CityCoverProps): ReactElement {
    const { tw } = useTheme();
    const insets = useSafeAreaInsets();
    const coverItem = selectCoverItem(posts);
    const countryName = posts[0]?.place?.countryName;

    return (
        <View style={[tw`justify-end px-5 pb-4`, { minHeight, paddingTop: insets.top + 56 }]}>
            {/* Keeps the light status bar legible while iOS pulls the list down. */}
            <View style={tw`absolute inset-x-0 -top-150 h-150 bg-black`} />
            <LinearGradient colors={BRAND_GRADIENT} style={tw`absolute inset-0`} />
            {coverItem && (
                <>
                    <MediaImage
                        mediaKey={getImageKey(coverItem)}
                        size="medium"
                        thumbhash={coverItem.thumbhash}
                        style={tw`absolute inset-0`}
                    />
                    <LinearGradient {...COVER_SCRIM} style={tw`absolute inset-0`} />
                </>
            )}
            <Text role="heading" variant="largeTitle" color="white">
                {cityName}
            </Text>
            <Text color="white" maxFontScale={MAX_CONTROL_FONT_SCALE}>
                {countryName ? `${countryName} · last` : 'Last'} {RECENT_POST_DAYS} days
            </Text>
        </View>
    );
}
