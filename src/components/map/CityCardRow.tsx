import type { Pin } from '@pinfolk/contract';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';
import { groupPinsByCity } from '@/lib/map/cityGroups';
import { CityCard } from './CityCard';
import type { PinActions } from './usePinNavigation';

export function CityCardRow({ pins, actions }: { pins: Pin[]; actions: PinActions }): ReactElement {
    const { tw } = useTheme();
    return (
        <FlatList
            horizontal
            data={groupPinsByCity(pins)}
            keyExtractor={([pin]) => `city/${pin.cityKey}`}
            initialNumToRender={4}
            windowSize={5}
            scrollsToTop={false}
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={tw`gap-2.5 p-3.5`}
            renderItem={({ item }) => (
                <CityCard
                    pins={item}
                    maxFontScale={MAX_CONTROL_FONT_SCALE}
                    onPress={() => actions.openCity(item)}
                    style={tw`elevated max-w-72 min-w-54 bg-sheet`}
                />
            )}
        />
    );
}
