import type { Coordinates, Group, Pin } from '@pinfolk/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { PinScope } from '@/api/pins';
import { Overlay } from '@/components/ui/Overlay';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { CITY_ZOOM, STREET_ZOOM } from '@/lib/map/camera';
import { filterPins } from '@/lib/map/pinCollection';
import type { Size } from '@/lib/mediaEdits';
import { CityCardRow } from './CityCardRow';
import { ClusterMarkers } from './ClusterMarkers';
import { getEmptyMapMessage } from './emptyMapMessage';
import { LocateButton } from './LocateButton';
import { LocationDot } from './LocationDot';
import { MapNotice } from './MapNotice';
import { useMapCamera, type MapFocus } from './useMapCamera';
import type { PinActions } from './usePinNavigation';
import { ViewportStatus } from './ViewportStatus';

/** On a shorter map the cards would cover the pins. */
const MIN_HEIGHT_WITH_CARDS = 340;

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
    const { mapProps, viewport, moveCamera, showLatestPins } = useMapCamera(pins, size, focus);
    const [location, setLocation] = useState<Coordinates>();
    const [bottomInset, setBottomInset] = useState(0);

    function showLocation(center: Coordinates): void {
        setLocation(center);
        moveCamera({ center, zoom: CITY_ZOOM });
    }

    function renderCards(visiblePins: Pin[]): ReactElement {
        if (visiblePins.length > 0) return <CityCardRow pins={visiblePins} actions={actions} />;
        if (pins.length === 0) return <MapNotice {...getEmptyMapMessage(scope, group)} />;
        return (
            <MapNotice
                title="No posts here"
                message="Move the map or zoom out."
                action={{ label: 'Show latest', onPress: showLatestPins }}
            />
        );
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
            <Overlay style={tw`inset-x-0 bottom-0`}>
                {scope.type === 'all' && <LocateButton onLocate={showLocation} />}
                {size.height >= MIN_HEIGHT_WITH_CARDS && (
                    <View
                        // Only grows: the inset changes the viewport, which can change the cards.
                        onLayout={({ nativeEvent }) =>
                            setBottomInset(Math.max(bottomInset, nativeEvent.layout.height))
                        }>
                        {renderCards(viewport ? filterPins(pins, viewport) : pins)}
                    </View>
                )}
            </Overlay>
        </View>
    );
}
