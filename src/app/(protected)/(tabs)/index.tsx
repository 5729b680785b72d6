import type { ReactElement } from 'react';
import { FeedScreen } from '@/components/feed/FeedScreen';
import { ThemeScope } from '@/contexts/ThemeContext';

export default function FeedRoute(): ReactElement {
    return (
        <ThemeScope colorScheme="dark">
            <FeedScreen />
        </ThemeScope>
    );
}
