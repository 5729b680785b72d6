import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePostQuery } from '@/api/posts';
import { PostUnavailableScreen } from '@/components/post/PostUnavailableScreen';
import { FallbackScreen } from '@/components/ui/FallbackScreen';
import { MeasuredView } from '@/components/ui/MeasuredView';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useTheme } from '@/contexts/ThemeContext';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { DetailCarousel } from './DetailCarousel';
import { DetailHeader } from './DetailHeader';
import { DetailPanel } from './DetailPanel';

function DetailSkeleton(): ReactElement {
    const { tw } = useTheme();
    const paddingBottom = useBottomPadding();
    return (
        <View
            accessible
            role="progressbar"
            aria-label="Loading"
            style={[tw`flex-1 gap-3`, { paddingBottom }]}>
            <Skeleton style={tw`flex-1 rounded-none bg-fill`} />
            <Skeleton style={tw`ml-5 h-8 w-36 rounded-full`} />
            <Skeleton style={tw`mx-5 h-3.5`} />
            <Skeleton style={tw`mb-10 ml-5 h-3.5 w-1/2`} />
        </View>
    );
}

export function PostDetailScreen(): ReactElement {
    const { tw } = useTheme();
    const { id, item, sheet } = useLocalSearchParams<{
        id: string;
        item?: string;
        sheet?: string;
    }>();
    const postQuery = usePostQuery(id);
    const post = postQuery.data;

    if (post === undefined) {
        return <FallbackScreen title="Post" query={postQuery} skeleton={<DetailSkeleton />} />;
    }
    if (post === null) return <PostUnavailableScreen title="Post" />;
    return (
        <Screen>
            <DetailHeader post={post} />
            <View style={tw`flex-1`}>
                <MeasuredView style={tw`flex-1`}>
                    {(size) => (
                        <DetailCarousel post={post} size={size} initialIndex={Number(item)} />
                    )}
                </MeasuredView>
                <OfflineBanner style={tw`absolute top-3 right-3 rounded-full px-3.5`} />
            </View>
            <DetailPanel post={post} areCommentsInitiallyOpen={sheet === 'comments'} />
        </Screen>
    );
}
