import type { BoundingBox, Coordinates } from '@pinfolk/contract';
import type { ComponentType, ReactNode, Ref } from 'react';

export interface MapCamera {
    center: Coordinates;
    /** Web Mercator zoom: the world is 256 * 2^zoom points wide. */
    zoom: number;
}

/** Longitudes are within -180 to 180. */
export interface MapViewport extends MapCamera {
    bounds: BoundingBox;
}

export interface MapHandle {
    moveCamera(camera: MapCamera): void;
}

export interface MapViewProps {
    ref?: Ref<MapHandle>;
    initialCamera: MapCamera;
    colorScheme: 'light' | 'dark';
    /** Height of the app's overlays at the bottom; the map keeps its attribution above them. */
    bottomInset?: number;
    /** Fires once the map is ready, and after each gesture or camera movement ends. */
    onViewportChange(viewport: MapViewport): void;
    children?: ReactNode;
}

/** The phone draws a marker as one bitmap with one tap target, so `children` must be static. */
export interface MapMarkerProps {
    coordinates: Coordinates;
    width: number;
    height: number;
    /** The point of the marker that sits on `coordinates`, as fractions of its size. */
    anchor: { x: number; y: number };
    zIndex?: number;
    /** False while an image in `children` loads. To change a ready marker, change its `key`. */
    isContentReady: boolean;
    accessibilityLabel: string;
    onPress(): void;
    children: ReactNode;
}

export interface MapService {
    /** False in a build without a Google Maps key, where `MapView` must not be mounted. */
    isAvailable: boolean;
    /** Fills its parent. */
    MapView: ComponentType<MapViewProps>;
    MapMarker: ComponentType<MapMarkerProps>;
}
