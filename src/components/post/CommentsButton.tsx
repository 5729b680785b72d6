import type { Post } from '@pinfolk/contract';
import type { ReactElement } from 'react';
import { Icon } from '@/components/ui/Icon';
import { formatCount } from '@/lib/format';
import { ACTION_ICON_SIZES, CountButton, type ActionLayout } from './CountButton';
import { useOpenPostSheet } from './PostSheetProvider';

export function CommentsButton({
    post,
    layout,
}: {
    post: Post;
    layout: ActionLayout;
}): ReactElement {
    const openSheet = useOpenPostSheet(post.id);
    return (
        <CountButton
            icon={<Icon name="chatbubble-outline" size={ACTION_ICON_SIZES[layout] - 1} />}
            count={post.commentCount}
            layout={layout}
            accessibilityLabel={formatCount(post.commentCount, 'comment')}
            onPress={() => openSheet('comments')}
        />
    );
}
