import type { Post } from '@pinfolk/contract';
import { useState, type ReactElement } from 'react';
import { CommentsSheet } from '@/components/comments/CommentsSheet';
import { Icon } from '@/components/ui/Icon';
import { formatCount } from '@/lib/format';
import { ACTION_ICON_SIZES, CountButton, type ActionLayout } from './CountButton';

interface CommentsButtonProps {
    post: Post;
    layout: ActionLayout;
    isInitiallyOpen?: boolean;
}

/** The comment count, which opens the comments sheet. */
export function CommentsButton({
    post,
    layout,
    isInitiallyOpen,
}: CommentsButtonProps): ReactElement {
    // An id instead of a flag, because a list can recycle the button for another post.
    const [openPostId, setOpenPostId] = useState(isInitiallyOpen ? post.id : null);
    return (
        <>
            <CountButton
                icon={<Icon name="chatbubble-outline" size={ACTION_ICON_SIZES[layout] - 1} />}
                count={post.commentCount}
                layout={layout}
                accessibilityLabel={formatCount(post.commentCount, 'comment')}
                onPress={() => setOpenPostId(post.id)}
            />
            {openPostId === post.id && (
                <CommentsSheet post={post} onClose={() => setOpenPostId(null)} />
            )}
        </>
    );
}
