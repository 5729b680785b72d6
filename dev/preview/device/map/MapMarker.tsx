import { use, type ReactElement } from 'react';
import type { MapMarkerProps } from '@/device/map';
import { MapLayoutContext } from './mapLayoutContext';
import { getViewPoint } from './projection';

export function MapMarker(props: MapMarkerProps): ReactElement | null {
    const { coordinates, width, height, anchor, zIndex, accessibilityLabel, onPress } = props;
    const layout = use(MapLayoutContext);
    if (!layout) return null;

    const [x, y] = getViewPoint(coordinates, layout);
    return (
        <button
            className="map-marker"
            aria-label={accessibilityLabel}
            style={{
                left: x - anchor.x * width,
                top: y - anchor.y * height,
                width,
                height,
                zIndex,
            }}
            onClick={() => onPress()}>
            {props.children}
        </button>
    );
}
