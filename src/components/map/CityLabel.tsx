import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { formatGroupTitle, type PinGroup } from '@/lib/map/cityGroups';

/** A marker's size is fixed before its text is laid out, so the width is an upper estimate. */
const CHARACTER_WIDTH = 8.5;
const HORIZONTAL_PADDING = 40;
const MAX_WIDTH = 170;
/** Taller than the pill, to be a full-size tap target. */
const HEIGHT = 44;
const TOP_ANCHOR = { x: 0.5, y: 0 };

interface CityLabelProps {
    pins: PinGroup;
    onPress(): void;
}

/** A marker of its own under the photo, because a marker has only one tap target. */
export function CityLabel({ pins, onPress }: CityLabelProps): ReactElement {
    const [{ lat, lon }] = pins;
    const { tw } = useTheme();
    const { MapMarker } = useServices().device.map;
    const title = formatGroupTitle(pins);
    const width = Math.min(
        Math.ceil(title.length * CHARACTER_WIDTH) + HORIZONTAL_PADDING,
        MAX_WIDTH,
    );

    return (
        <MapMarker
            coordinates={{ lat, lon }}
            width={width}
            height={HEIGHT}
            anchor={TOP_ANCHOR}
            isContentReady
            accessibilityLabel={title}
            onPress={onPress}>
            <View style={[tw`items-center px-1.5 pt-0.5`, { width, height: HEIGHT }]}>
                <View style={tw`raised max-w-full rounded-full bg-sheet px-2.5 py-0.5`}>
                    <Text variant="metadata" weight="bold" numberOfLines={1} maxFontScale={1}>
                        {title}
                    </Text>
                </View>
            </View>
        </MapMarker>
    );
}
