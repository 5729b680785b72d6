import type { Post } from '@pinfolk/contract';
import { useEffect, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CommentsButton } from '@/components/post/CommentsButton';
import { LikeButton } from '@/components/post/LikeButton';
import { PlaceChip } from '@/components/post/PlaceChip';
import { useOpenPostSheet } from '@/components/post/PostSheetProvider';
import { ShowOnMapButton } from '@/components/post/ShowOnMapButton';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsCompactWidth } from '@/hooks/useIsCompactWidth';
import { AudienceRow } from './AudienceRow';

interface DetailPanelProps {
    post: Post;
    areCommentsInitiallyOpen: boolean;
}

export function DetailPanel({ post, areCommentsInitiallyOpen }: DetailPanelProps): ReactElement {
    const { tw } = useTheme();
    const insets = useSafeAreaInsets();
    const { height } = useWindowDimensions();
    const maxTextHeight = height * (useIsCompactWidth() ? 0.34 : 0.23);
    const openSheet = useOpenPostSheet(post.id);

    useEffect(() => {
        if (areCommentsInitiallyOpen) openSheet('comments');
    }, [areCommentsInitiallyOpen, openSheet]);

    return (
        <View style={{ paddingBottom: insets.bottom }}>
            <ScrollView
                alwaysBounceVertical={false}
                indicatorStyle="white"
                style={{ maxHeight: maxTextHeight }}
                contentContainerStyle={tw`px-5 py-1.5`}>
                <PlaceChip post={post} maxLineCount={4} />
                {post.caption !== '' && (
                    <Text selectable variant="caption" style={tw`pt-1 pb-2`}>
                        {post.caption}
                    </Text>
                )}
            </ScrollView>
            <AudienceRow post={post} />
            <View style={tw`hairline-t flex-row items-center border-separator px-3 py-1`}>
                <LikeButton post={post} layout="row" />
                <CommentsButton post={post} layout="row" />
                <ShowOnMapButton post={post} />
                {post.likeCount > 0 && (
                    <Button
                        label="Who liked"
                        variant="plain"
                        size="medium"
                        maxFontScale={MAX_CONTROL_FONT_SCALE}
                        onPress={() => openSheet('likes')}
                        style={tw`ml-auto shrink px-2`}
                    />
                )}
            </View>
        </View>
    );
}
