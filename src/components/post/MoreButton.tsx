import { useState, type ComponentProps, type ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { PostMenuSheet } from './PostMenuSheet';

export function MoreButton(
    props: Omit<ComponentProps<typeof PostMenuSheet>, 'onClose'>,
): ReactElement {
    // An id instead of a flag, because a list can recycle the button for another post.
    const [openPostId, setOpenPostId] = useState<string | null>(null);
    return (
        <>
            <IconButton
                icon="ellipsis-horizontal"
                iconSize={26}
                accessibilityLabel="More"
                onPress={() => setOpenPostId(props.post.id)}
            />
            {openPostId === props.post.id && (
                <PostMenuSheet {...props} onClose={() => setOpenPostId(null)} />
            )}
        </>
    );
}
