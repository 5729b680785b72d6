import type { Post } from '@pinfolk/contract';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useServices } from '@/contexts/ServicesContext';
import { isRecentPost } from '@/lib/cityThread';
import { buildMapHref } from '@/lib/routes';
import { navigateToTab } from '@/services/navigation';

/** Renders nothing for a post that has no pin on the Map. */
export function ShowOnMapButton({ post }: { post: Post }): ReactElement | null {
    const { map } = useServices().device;
    if (!map.isAvailable || !post.place || !isRecentPost(post)) return null;
    return (
        <IconButton
            icon="map-outline"
            iconSize={26}
            accessibilityLabel="Show on map"
            onPress={() => navigateToTab(buildMapHref(post.id))}
        />
    );
}
