import { RECENT_POST_DAYS, type Post } from '@pinfolk/contract';
import { differenceInDays } from 'date-fns/differenceInDays';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useServices } from '@/contexts/ServicesContext';
import { buildMapHref } from '@/lib/routes';
import { navigateToTab } from '@/services/navigation';

/** Renders nothing for a post that has no pin on the Map. */
export function ShowOnMapButton({ post }: { post: Post }): ReactElement | null {
    const { map } = useServices().device;
    const isRecent = differenceInDays(new Date(), post.createdAt) < RECENT_POST_DAYS;
    if (!map.isAvailable || !post.place || !isRecent) return null;
    return (
        <IconButton
            icon="map-outline"
            iconSize={26}
            accessibilityLabel="Show on map"
            onPress={() => navigateToTab(buildMapHref(post.id))}
        />
    );
}
