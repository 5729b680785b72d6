import type { ReactElement } from 'react';
import { PostDetailScreen } from '@/components/postDetail/PostDetailScreen';
import { ThemeScope } from '@/contexts/ThemeContext';

export default function PostDetailRoute(): ReactElement {
    return (
        <ThemeScope colorScheme="dark">
            <PostDetailScreen />
        </ThemeScope>
    );
}
