import type { Post } from '@pinfolk/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CommentsButton } from '@/components/post/CommentsButton';
import { LikeButton } from '@/components/post/LikeButton';
import { MoreButton } from '@/components/post/MoreButton';
import { ShowOnMapButton } from '@/components/post/ShowOnMapButton';
import { Avatar } from '@/components/ui/Avatar';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { useOpenMember } from '@/hooks/useOpenMember';

export function FeedActions({ post }: { post: Post }): ReactElement {
    const { tw } = useTheme();
    const openMember = useOpenMember();
    const isCompact = useIsCompactHeight();

    return (
        <View style={[tw`absolute right-2.5 bottom-2.5 items-center`, !isCompact && tw`gap-1.5`]}>
            <Touchable
                aria-label={`Posts by ${post.author.displayName}`}
                onPress={() => openMember(post.authorId)}
                style={tw`mb-1.5`}>
                <Avatar
                    user={post.author}
                    size={isCompact ? 46 : 52}
                    border={{ color: 'white', width: 2 }}
                />
            </Touchable>
            <LikeButton post={post} layout="column" />
            <CommentsButton post={post} layout="column" />
            <ShowOnMapButton post={post} />
            <MoreButton post={post} />
        </View>
    );
}
