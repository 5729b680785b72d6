import type { Post } from '@pinfolk/contract';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useUpdatePostMutation } from '@/api/posts';
import { MediaImage } from '@/components/ui/MediaImage';
import { useTheme } from '@/contexts/ThemeContext';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { PostFields } from '@/lib/draft';
import { getImageKey } from '@/lib/postMedia';
import { navigateBack } from '@/services/navigation';
import { PostForm } from './PostForm';
import { TILE_GAP, useTileSize } from './useTileSize';

export function EditPostForm({ post }: { post: Post }): ReactElement {
    const { tw } = useTheme();
    const tileSize = useTileSize();
    const mutation = useUpdatePostMutation(post.id);
    // Only the touched fields are sent, so a stale cached post cannot restore a wider audience.
    const [changes, setChanges] = useState<Partial<PostFields>>({});

    const { caption, place, audience = 'groups', groupIds = [] } = post;
    const savedFields: PostFields = { caption, place, audience, groupIds };
    const fields = replaceEqualDeep(savedFields, { ...savedFields, ...changes });
    const hasChanges = fields !== savedFields;

    useDiscardGuard(hasChanges && !mutation.isSuccess);
    useEffect(() => {
        if (mutation.isSuccess) navigateBack();
    }, [mutation.isSuccess]);

    return (
        <PostForm
            fields={fields}
            onChange={(change) => setChanges((previous) => ({ ...previous, ...change }))}
            offlineMessage="Offline · Connect to save"
            submitAction={{
                label: 'Save',
                isDisabled: !hasChanges,
                isLoading: mutation.isPending,
                onPress: () => mutation.mutate(changes),
            }}>
            <View aria-hidden style={[tw`flex-row px-5 pt-4`, { gap: TILE_GAP }]}>
                {post.media.map((item) => (
                    <MediaImage
                        key={item.key}
                        mediaKey={getImageKey(item)}
                        size="thumbnail"
                        thumbhash={item.thumbhash}
                        style={[tw`rounded-xl bg-fill`, tileSize]}
                    />
                ))}
            </View>
        </PostForm>
    );
}
