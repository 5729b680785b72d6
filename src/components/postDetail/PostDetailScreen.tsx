import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePostQuery } from '@/api/posts';
import { MeasuredView } from '@/components/editor/MeasuredView';
import { EmptyState } from '@/components/ui/EmptyState';
import { FallbackScreen } from '@/components/ui/FallbackScreen';
import { Header } from '@/components/ui/Header';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useTheme } from '@/contexts/ThemeContext';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { navigateBack } from '@/services/navigation';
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
    if (post === null) {
        return (
            <Screen>
                <Header title="Post" />
                <EmptyState
                    icon="eye-off-outline"
                    title="This post isn't available"
                    message="It was deleted, or it isn't shared with you."
                    action={{ label: 'Go back', onPress: navigateBack }}
                />
            </Screen>
        );
    }
    return (
        <Screen>
            <DetailHeader post={post} />
            <OfflineBanner />
            <MeasuredView style={tw`flex-1`}>
                {(size) => <DetailCarousel post={post} size={size} initialIndex={Number(item)} />}
            </MeasuredView>
            <DetailPanel post={post} areCommentsInitiallyOpen={sheet === 'comments'} />
        </Screen>
    );
}
