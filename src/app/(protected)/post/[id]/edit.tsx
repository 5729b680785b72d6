import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { usePostQuery } from '@/api/posts';
import { EditPostForm } from '@/components/composer/EditPostForm';
import { PostFormSkeleton } from '@/components/composer/PostFormSkeleton';
import { PostUnavailableScreen } from '@/components/post/PostUnavailableScreen';
import { FallbackScreen } from '@/components/ui/FallbackScreen';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useUserId } from '@/hooks/useUserId';
import { buildPostHref } from '@/lib/routes';

const TITLE = 'Edit post';

export default function EditPostScreen(): ReactElement {
    const { id } = useLocalSearchParams<{ id: string }>();
    const userId = useUserId();
    const postQuery = usePostQuery(id);
    const post = postQuery.data;

    if (post === undefined) {
        return <FallbackScreen title={TITLE} query={postQuery} skeleton={<PostFormSkeleton />} />;
    }
    if (post === null) return <PostUnavailableScreen title={TITLE} />;
    if (userId && post.authorId !== userId) return <Redirect href={buildPostHref(id)} />;
    return (
        <Screen>
            <Header title={TITLE} />
            <EditPostForm post={post} />
        </Screen>
    );
}
