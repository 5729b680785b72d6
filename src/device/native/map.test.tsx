import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import GoogleMapView, { Marker } from 'react-native-maps';
import type { MapHandle } from '../map';
import { MapMarker } from './MapMarker';
import { MapView } from './MapView';

jest.mock('react-native-maps', () => {
    const { Component } = jest.requireActual('react');
    return {
        __esModule: true,
        default: class MockMapView extends Component {
            animateCamera = jest.fn();
            getCamera = jest.fn();
            getMapBoundaries = jest.fn();
            render = () => null;
        },
        Marker: class MockMarker extends Component {
            redraw = jest.fn();
            render = () => null;
        },
    };
});

const CAMERA = { center: { lat: 38.7, lon: -9.1 }, zoom: 5 };

function renderMap({ west = -12, east = -6, centerLon = -9 } = {}) {
    const ref = createRef<MapHandle>();
    const onViewportChange = jest.fn();
    render(
        <MapView
            ref={ref}
            initialCamera={CAMERA}
            colorScheme="dark"
            onViewportChange={onViewportChange}
        />,
    );
    const googleMap = screen.UNSAFE_getByType(GoogleMapView).instance;
    googleMap.getCamera.mockResolvedValue({
        center: { latitude: 20, longitude: centerLon },
        zoom: 5,
    });
    googleMap.getMapBoundaries.mockResolvedValue({
        southWest: { latitude: 10, longitude: west },
        northEast: { latitude: 30, longitude: east },
    });
    const emitEvent = (handlerName: string) => act(async () => googleMap.props[handlerName]());
    return { handle: ref.current!, googleMap, onViewportChange, emitEvent };
}

test.each(['onMapReady', 'onRegionChangeComplete'])(
    'reports the viewport at %s',
    async (handlerName) => {
        const { onViewportChange, emitEvent } = renderMap();

        await emitEvent(handlerName);

        expect(onViewportChange).toHaveBeenCalledWith({
            center: { lat: 20, lon: -9 },
            zoom: 5,
            bounds: { west: -12, south: 10, east: -6, north: 30 },
        });
    },
);

test('wraps longitudes past the antimeridian', async () => {
    const { onViewportChange, emitEvent } = renderMap({ west: 175, centerLon: 185, east: 195 });

    await emitEvent('onMapReady');

    expect(onViewportChange.mock.lastCall[0]).toMatchObject({
        center: { lon: -175 },
        bounds: { west: 175, east: -165 },
    });
});

test('keeps the bounds of the whole world', async () => {
    const { onViewportChange, emitEvent } = renderMap({ west: -180, east: 180 });

    await emitEvent('onMapReady');

    expect(onViewportChange.mock.lastCall[0].bounds).toMatchObject({ west: -180, east: 180 });
});

test('defers a camera movement until the map is ready', async () => {
    const { handle, googleMap, emitEvent } = renderMap();

    act(() => handle.moveCamera({ center: { lat: 35, lon: 135.8 }, zoom: 11 }));
    expect(googleMap.animateCamera).not.toHaveBeenCalled();
    await emitEvent('onMapReady');

    expect(googleMap.animateCamera.mock.lastCall[0]).toMatchObject({
        center: { latitude: 35, longitude: 135.8 },
        zoom: 11,
    });
});

describe('marker', () => {
    beforeEach(() => void jest.useFakeTimers());
    afterEach(() => void jest.useRealTimers());

    function renderSettledMarker({ isContentReady }: { isContentReady: boolean }) {
        render(
            <MapMarker
                coordinates={CAMERA.center}
                width={48}
                height={56}
                anchor={{ x: 0.5, y: 1 }}
                isContentReady={isContentReady}
                accessibilityLabel="Lisbon"
                onPress={jest.fn()}>
                {null}
            </MapMarker>,
        );
        act(() => jest.advanceTimersByTime(1_000));
        return screen.UNSAFE_getByType(Marker).instance;
    }

    test('tracks its view while an image loads', () => {
        const marker = renderSettledMarker({ isContentReady: false });

        expect(marker.props.tracksViewChanges).toBe(true);
    });

    test('draws ready content once more, then stops tracking', () => {
        const marker = renderSettledMarker({ isContentReady: true });

        expect(marker.redraw).toHaveBeenCalledTimes(1);
        expect(marker.props.tracksViewChanges).toBe(false);
    });
});
