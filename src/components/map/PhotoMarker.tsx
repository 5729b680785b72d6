import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { CountBadge } from '@/components/ui/CountBadge';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useImageRetry } from '@/hooks/useImageRetry';
import { formatCount } from '@/lib/format';
import { formatGroupTitle, type PinGroup } from '@/lib/map/cityGroups';
import { PinThumbnail } from './PinThumbnail';

/** Includes the badge and the shadow, since the map clips a marker to its size. */
const MARKER_SIZE = { width: 76, height: 72 };
const TIP_ANCHOR = { x: 0.5, y: 1 };

interface PhotoMarkerProps {
    pins: PinGroup;
    isHighlighted: boolean;
    onPress(): void;
}

/** The newest photo of a cluster, with the number of its posts if there are several. */
export function PhotoMarker({ pins, isHighlighted, onPress }: PhotoMarkerProps): ReactElement {
    const [{ lat, lon }] = pins;
    const { tw } = useTheme();
    const { MapMarker } = useServices().device.map;
    const { retryCount, reportFailure } = useImageRetry();
    const [settledRetryCount, setSettledRetryCount] = useState<number>();
    const frameColor = isHighlighted ? 'bg-primary' : 'bg-white';

    return (
        <MapMarker
            key={retryCount}
            {...MARKER_SIZE}
            coordinates={{ lat, lon }}
            anchor={TIP_ANCHOR}
            zIndex={isHighlighted ? 2 : 1}
            isContentReady={settledRetryCount === retryCount}
            accessibilityLabel={`${formatCount(pins.length, 'post')}, ${formatGroupTitle(pins)}`}
            onPress={onPress}>
            <View style={[MARKER_SIZE, tw`items-center pt-2.5`]}>
                <View style={tw`raised size-14 items-center rounded-[17px] p-[3px] ${frameColor}`}>
                    <View
                        style={tw`absolute -bottom-1 size-3 rotate-45 rounded-sm ${frameColor}`}
                    />
                    <PinThumbnail
                        pin={pins[0]}
                        transition={0}
                        onLoad={() => setSettledRetryCount(retryCount)}
                        onError={() => {
                            setSettledRetryCount(retryCount);
                            reportFailure();
                        }}
                        style={tw`size-full rounded-[14px]`}
                    />
                </View>
                {pins.length > 1 && (
                    <CountBadge
                        count={pins.length}
                        style={tw`absolute top-0.5 right-0.5 h-5.5 min-w-5.5`}
                    />
                )}
            </View>
        </MapMarker>
    );
}
