import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { PlaceForm } from './usePlaceForm';

function describeCityOption({ geocoded, hasGeocodingFailed }: PlaceForm): string {
    if (geocoded?.cityCenter) return `Pinned at the center of ${geocoded.cityName}`;
    if (geocoded) return "This spot isn't in a city";
    return hasGeocodingFailed ? 'Needs a connection' : 'Finding the city…';
}

export function PrecisionOptions({ form }: { form: PlaceForm }): ReactElement {
    const { tw } = useTheme();
    const { isAvailable: isMapAvailable } = useServices().device.map;
    const hasCity = Boolean(form.geocoded?.cityCenter);

    return (
        <View role="radiogroup" aria-label="What friends see" style={tw`py-1.5`}>
            <ListRow
                icon="location-outline"
                title="Exact spot"
                subtitle={isMapAvailable ? 'Move the map to set the pin' : 'Accurate to about 10 m'}
                selection={{ role: 'radio', isSelected: !form.isCityOnly }}
                onPress={() => form.setIsCityOnly(false)}
            />
            <View style={!hasCity && tw`opacity-60`}>
                <ListRow
                    icon="business-outline"
                    title="City only"
                    subtitle={describeCityOption(form)}
                    selection={{ role: 'radio', isSelected: form.isCityOnly }}
                    onPress={hasCity ? () => form.setIsCityOnly(true) : undefined}
                />
            </View>
        </View>
    );
}
