import type { Coordinates, Group, Pin } from '@pinfolk/contract';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import type { PinScope } from '@/api/pins';
import { EmptyState } from '@/components/ui/EmptyState';
import { Overlay } from '@/components/ui/Overlay';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { CITY_ZOOM, getMarkerFrame, STREET_ZOOM } from '@/lib/map/camera';
import { filterPins } from '@/lib/map/pinCollection';
import type { Size } from '@/lib/mediaEdits';
import { CityCardRow } from './CityCardRow';
import { ClusterMarkers } from './ClusterMarkers';
import { getEmptyMapMessage } from './emptyMapMessage';
import { EmptyViewportCard } from './EmptyViewportCard';
import { LocateButton } from './LocateButton';
import { LocationDot } from './LocationDot';
import { useMapCamera, type MapFocus } from './useMapCamera';
import type { PinActions } from './usePinNavigation';
import { ViewportStatus } from './ViewportStatus';

interface InteractiveMapProps {
    scope: PinScope;
    group: Group | undefined;
    pins: Pin[];
    focus: MapFocus | undefined;
    size: Size;
    topInset: number;
    actions: PinActions;
}

export function InteractiveMap(props: InteractiveMapProps): ReactElement {
    const { scope, group, pins, focus, size, topInset, actions } = props;
    const { tw, colorScheme } = useTheme();
    const { MapView } = useServices().device.map;
    const frame = getMarkerFrame(size, topInset);
    const { mapProps, viewport, moveCamera, showLatestPins } = useMapCamera(pins, frame, focus);
    const [location, setLocation] = useState<Coordinates>();
    const [bottomInset, setBottomInset] = useState(0);
    const visiblePins = viewport ? filterPins(pins, viewport) : pins;

    function showLocation(center: Coordinates): void {
        setLocation(center);
        moveCamera({ center, zoom: CITY_ZOOM });
    }

    return (
        <View style={tw`absolute inset-0`}>
            <MapView {...mapProps} colorScheme={colorScheme} bottomInset={bottomInset}>
                {location && (
                    <LocationDot
                        coordinates={location}
                        onPress={() => moveCamera({ center: location, zoom: STREET_ZOOM })}
                    />
                )}
                {viewport && (
                    <ClusterMarkers
                        pins={pins}
                        viewport={viewport}
                        highlightedPostId={focus?.postId}
                        actions={actions}
                    />
                )}
            </MapView>
            {viewport && (
                <Overlay style={[tw`inset-x-0 items-center px-5 pt-2`, { top: topInset }]}>
                    <ViewportStatus
                        scope={scope}
                        group={group}
                        viewport={viewport}
                        onZoomIn={() =>
                            moveCamera({ center: viewport.center, zoom: viewport.zoom + 1 })
                        }
                    />
                </Overlay>
            )}
            {pins.length === 0 ? (
                <Overlay style={[tw`inset-x-5 bottom-5 justify-center`, { top: topInset }]}>
                    <View style={tw`elevated shrink rounded-3xl bg-sheet`}>
                        <ScrollView alwaysBounceVertical={false} contentContainerStyle={tw`py-2`}>
                            <EmptyState isInline {...getEmptyMapMessage(scope, group)} />
                        </ScrollView>
                    </View>
                </Overlay>
            ) : (
                <Overlay style={tw`inset-x-0 bottom-0`}>
                    {scope.type === 'all' && <LocateButton onLocate={showLocation} />}
                    <View
                        // Only grows: the inset changes the viewport, which can change the cards.
                        onLayout={({ nativeEvent }) =>
                            setBottomInset(Math.max(bottomInset, nativeEvent.layout.height))
                        }>
                        {visiblePins.length > 0 ? (
                            <CityCardRow key={group?.id} pins={visiblePins} actions={actions} />
                        ) : (
                            <EmptyViewportCard onShowLatest={showLatestPins} />
                        )}
                    </View>
                </Overlay>
            )}
        </View>
    );
}
