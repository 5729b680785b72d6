import type { Post } from '@pinfolk/contract';
import * as Haptics from 'expo-haptics';
import { useLikeMutation } from '@/api/likes';

export function useSetLiked(post: Post): (isLiked: boolean) => void {
    const { mutate } = useLikeMutation(post.id);
    return (isLiked) => {
        if (isLiked) void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
        if (isLiked !== post.isLikedByViewer) mutate(isLiked);
    };
}
