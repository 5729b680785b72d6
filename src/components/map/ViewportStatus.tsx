import type { Group } from '@pinfolk/contract';
import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useDebounce } from 'use-debounce';
import { useViewportQuery, type PinScope } from '@/api/pins';
import { Chip } from '@/components/ui/Chip';
import type { MapViewport } from '@/device/map';
import { useIsOffline } from '@/hooks/useIsOffline';

const VIEWPORT_DEBOUNCE_MS = 250;

interface ViewportStatusProps {
    scope: PinScope;
    group: Group | undefined;
    viewport: MapViewport;
    onZoomIn(): void;
}

/** Loads the pins of the viewport, and says so if some are missing. */
export function ViewportStatus(props: ViewportStatusProps): ReactElement | null {
    const { scope, group, viewport, onZoomIn } = props;
    const [bounds] = useDebounce(viewport.bounds, VIEWPORT_DEBOUNCE_MS);
    const isFocused = useIsFocused();
    const isOffline = useIsOffline();
    const { data, error, refetch } = useViewportQuery(scope, isFocused ? bounds : undefined, group);

    if (isOffline) return null;
    if (error) {
        return <Chip isElevated icon="refresh" label="Couldn't update. Retry" onPress={refetch} />;
    }
    if (!data?.isTruncated) return null;
    return <Chip isElevated icon="search" label="Zoom in to see more" onPress={onZoomIn} />;
}
