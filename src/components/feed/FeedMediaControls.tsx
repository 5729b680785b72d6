import type { Post } from '@pinfolk/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MuteButton } from '@/components/post/MuteButton';
import { PageIndicator } from '@/components/post/PageIndicator';
import { IconButton } from '@/components/ui/IconButton';
import { useTheme } from '@/contexts/ThemeContext';
import { buildPostHref } from '@/lib/routes';

interface FeedMediaControlsProps {
    post: Post;
    index: number;
    onIndexChange(index: number): void;
}

export function FeedMediaControls(props: FeedMediaControlsProps): ReactElement {
    const { post, index, onIndexChange } = props;
    const { tw } = useTheme();

    return (
        <View style={tw`flex-row gap-2 self-start`}>
            <PageIndicator count={post.media.length} index={index} onIndexChange={onIndexChange} />
            {post.media[index]?.type === 'video' && (
                <View
                    style={tw`flex-row rounded-full -my-px border border-translucent bg-scrim px-1`}>
                    <MuteButton />
                    <IconButton
                        icon="expand"
                        iconSize={21}
                        accessibilityLabel="Open video"
                        onPress={() => router.navigate(buildPostHref(post.id, { item: index }))}
                    />
                </View>
            )}
        </View>
    );
}
