import type { Post } from '@pinfolk/contract';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useOpenPostSheet } from './PostSheetProvider';

interface MoreButtonProps {
    post: Post;
    isInPostDetail?: boolean;
}

export function MoreButton({ post, isInPostDetail }: MoreButtonProps): ReactElement {
    const openSheet = useOpenPostSheet(post.id);
    return (
        <IconButton
            icon="ellipsis-horizontal"
            iconSize={26}
            accessibilityLabel="More"
            onPress={() => openSheet(isInPostDetail ? 'detailMenu' : 'menu')}
        />
    );
}
