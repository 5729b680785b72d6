import type { Post } from '@pinfolk/contract';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { CommentsButton } from '@/components/post/CommentsButton';
import { LikeButton } from '@/components/post/LikeButton';
import { MoreButton } from '@/components/post/MoreButton';
import { ShowOnMapButton } from '@/components/post/ShowOnMapButton';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';
import { useOpenMember } from '@/hooks/useOpenMember';
import { getCarouselSize } from '@/lib/cityThread';
import { formatRelativeTime } from '@/lib/format';
import { CityCarousel } from './CityCarousel';

const MEDIA_MARGIN = 12;

export const CityPostCard = memo(function CityPostCard({ post }: { post: Post }): ReactElement {
    const { author, place, caption } = post;
    const { tw } = useTheme();
    const { width } = useWindowDimensions();
    const openMember = useOpenMember();
    const age = formatRelativeTime(post.createdAt);

    return (
        <View role="article" style={tw`pt-4 pb-1`}>
            <View style={tw`flex-row items-center gap-1 pr-2 pb-2.5 pl-5`}>
                <Touchable
                    aria-label={[author.displayName, place?.name, age].join(', ')}
                    onPress={() => openMember(author.id)}
                    style={tw`min-h-11 flex-1 flex-row items-center gap-3`}>
                    <Avatar user={author} size={40} />
                    <View style={tw`flex-1`}>
                        <Text
                            weight="semibold"
                            maxFontScale={MAX_CONTROL_FONT_SCALE}
                            numberOfLines={1}>
                            {author.displayName}
                        </Text>
                        <View style={tw`flex-row`}>
                            <Text
                                variant="metadata"
                                color="label-secondary"
                                numberOfLines={1}
                                maxFontScale={MAX_CONTROL_FONT_SCALE}
                                style={tw`shrink`}>
                                {place?.name}
                            </Text>
                            <Text
                                variant="metadata"
                                color="label-secondary"
                                maxFontScale={MAX_CONTROL_FONT_SCALE}
                                style={tw`shrink-0`}>
                                {` · ${age}`}
                            </Text>
                        </View>
                    </View>
                </Touchable>
                <MoreButton post={post} />
            </View>
            <CityCarousel
                key={post.id}
                post={post}
                size={getCarouselSize(post.media, width - 2 * MEDIA_MARGIN)}
            />
            {caption !== '' && (
                <Text variant="caption" style={tw`px-5 pt-2.5`}>
                    {caption}
                </Text>
            )}
            <View style={tw`flex-row items-center px-2.5`}>
                <LikeButton post={post} layout="row" />
                <CommentsButton post={post} layout="row" />
                <View style={tw`flex-1`} />
                <ShowOnMapButton post={post} />
            </View>
        </View>
    );
});
