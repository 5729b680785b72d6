import type { Post } from '@pinfolk/contract';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { MediaImage } from '@/components/ui/MediaImage';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { GRID_CELL_SCRIM } from '@/constants/colors';
import { useTheme } from '@/contexts/ThemeContext';
import { formatDate } from '@/lib/format';
import { getImageKey } from '@/lib/postMedia';
import { buildPostHref } from '@/lib/routes';

function selectIcon({ media }: Post): IconName | null {
    if (media.length > 1) return 'copy';
    return media[0]?.type === 'video' ? 'play' : null;
}

export function PostGridCell({ post }: { post: Post }): ReactElement {
    const { tw } = useTheme();
    const [cover] = post.media;
    const icon = selectIcon(post);
    const date = formatDate(post.createdAt);
    const placeName = post.place?.cityName || post.place?.name;

    return (
        <Touchable
            aria-label={placeName ? `Post in ${placeName}, ${date}` : `Post, ${date}`}
            onPress={() => router.navigate(buildPostHref(post.id))}
            style={tw`aspect-square w-full p-px`}>
            <View style={tw`flex-1 justify-end bg-fill`}>
                {cover && (
                    <MediaImage
                        mediaKey={getImageKey(cover)}
                        size="thumbnail"
                        thumbhash={cover.thumbhash}
                        style={tw`absolute inset-0`}
                    />
                )}
                <LinearGradient {...GRID_CELL_SCRIM} style={tw`absolute inset-0`} />
                {icon && (
                    <Icon name={icon} size={17} color="white" style={tw`absolute top-2 right-2`} />
                )}
                <Text
                    variant="badge"
                    color="white"
                    numberOfLines={1}
                    maxFontScale={1.4}
                    style={tw`px-2 pb-1.5`}>
                    {placeName || date}
                </Text>
            </View>
        </Touchable>
    );
}
