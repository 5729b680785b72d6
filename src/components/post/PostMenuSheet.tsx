import type { Post } from '@pinfolk/contract';
import { router, type Href } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useDeletePostMutation } from '@/api/posts';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useServices } from '@/contexts/ServicesContext';
import { useUserId } from '@/hooks/useUserId';
import { buildEditPostHref, buildPostHref } from '@/lib/routes';
import { navigateBack } from '@/services/navigation';
import { LikesSheet } from './LikesSheet';
import { ReportSheet } from './ReportSheet';

interface PostMenuSheetProps {
    post: Post;
    onClose(): void;
    isInPostDetail: boolean;
}

/** The post's "more" sheet, and the sheets that its rows lead to. */
export function PostMenuSheet(props: PostMenuSheetProps): ReactElement {
    const { post, onClose, isInPostDetail } = props;
    const { dialogs } = useServices().device;
    const [step, setStep] = useState<'menu' | 'likes' | 'report'>('menu');
    const deletion = useDeletePostMutation();
    const isAuthor = useUserId() === post.authorId;

    function openScreen(href: Href): void {
        onClose();
        router.navigate(href);
    }

    async function confirmDeletion(): Promise<void> {
        const isConfirmed = await dialogs.confirm({
            title: 'Delete this post?',
            message:
                "Its photos, videos, likes and comments are removed for everyone. You can't undo this.",
            confirmLabel: 'Delete',
            isDestructive: true,
        });
        if (!isConfirmed) return;
        // `onSuccess` runs only while this sheet is open, so it cannot close another screen.
        deletion.mutate(post.id, { onSuccess: () => isInPostDetail && navigateBack() });
    }

    if (step === 'likes') return <LikesSheet post={post} onClose={onClose} />;
    if (step === 'report') return <ReportSheet post={post} onClose={onClose} />;
    return (
        <Sheet onClose={onClose}>
            {!isInPostDetail && (
                <ListRow
                    icon="expand-outline"
                    title="Open post"
                    onPress={() => openScreen(buildPostHref(post.id))}
                />
            )}
            {post.likeCount > 0 && (
                <ListRow
                    icon="heart-outline"
                    title="See who liked"
                    onPress={() => setStep('likes')}
                />
            )}
            {isAuthor ? (
                <>
                    <ListRow
                        icon="create-outline"
                        title="Edit post"
                        onPress={() => openScreen(buildEditPostHref(post.id))}
                    />
                    <ListRow
                        icon="trash-outline"
                        title="Delete post"
                        isDestructive
                        isLoading={deletion.isPending}
                        onPress={confirmDeletion}
                    />
                </>
            ) : (
                <ListRow
                    icon="flag-outline"
                    title="Report post"
                    isDestructive
                    onPress={() => setStep('report')}
                />
            )}
        </Sheet>
    );
}
