import { isInBoundingBox, type Pin } from '@pinfolk/contract';
import { useMemo, type ReactElement } from 'react';
import { useTheme } from '@/contexts/ThemeContext';
import type { MapViewport } from '@/device/map';
import { expandBounds } from '@/lib/map/camera';
import { formatGroupTitle } from '@/lib/map/cityGroups';
import { clusterPins, selectLabeledClusters } from '@/lib/map/clustering';
import { CityLabel } from './CityLabel';
import { PhotoMarker } from './PhotoMarker';
import type { PinActions } from './usePinNavigation';

interface ClusterMarkersProps {
    pins: Pin[];
    viewport: MapViewport;
    highlightedPostId: string | undefined;
    actions: PinActions;
}

/** The map keeps a marker as a bitmap, so each `key` holds everything that changes its look. */
export function ClusterMarkers(props: ClusterMarkersProps): ReactElement {
    const { pins, viewport, highlightedPostId, actions } = props;
    const { colorScheme } = useTheme();
    const clusters = useMemo(() => clusterPins(pins, viewport.zoom), [pins, viewport.zoom]);
    const expandedBounds = expandBounds(viewport.bounds);
    const nearbyClusters = clusters.filter(([pin]) => isInBoundingBox(pin, expandedBounds));
    const visibleClusters = clusters.filter(([pin]) => isInBoundingBox(pin, viewport.bounds));

    return (
        <>
            {nearbyClusters.map((cluster) => {
                const isHighlighted = cluster.some((pin) => pin.postId === highlightedPostId);
                return (
                    <PhotoMarker
                        key={[cluster[0].postId, cluster.length, isHighlighted].join()}
                        pins={cluster}
                        isHighlighted={isHighlighted}
                        onPress={() => actions.openPosts(cluster)}
                    />
                );
            })}
            {selectLabeledClusters(visibleClusters).map((cluster) => (
                <CityLabel
                    key={[cluster[0].postId, formatGroupTitle(cluster), colorScheme].join()}
                    pins={cluster}
                    onPress={() => actions.openCity(cluster)}
                />
            ))}
        </>
    );
}
