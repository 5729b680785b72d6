import { WORLD_BOUNDING_BOX, type Group, type Pin } from '@pinfolk/contract';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { useViewportQuery, type PinScope } from '@/api/pins';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/contexts/ThemeContext';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { groupPinsByCity } from '@/lib/map/cityGroups';
import { CityCard } from './CityCard';
import { getEmptyMapMessage } from './emptyMapMessage';
import type { PinActions } from './usePinNavigation';

interface CityListProps {
    scope: PinScope;
    group: Group | undefined;
    pins: Pin[];
    actions: PinActions;
    onRefresh(): Promise<unknown>;
}

/** Stands in for the map in a build without a Google Maps key. */
export function CityList({ scope, group, pins, actions, onRefresh }: CityListProps): ReactElement {
    const { tw } = useTheme();
    const paddingBottom = useBottomPadding();
    const refreshProps = usePullToRefresh(onRefresh);
    // A group's pins can be older than the latest 300 of everyone.
    useViewportQuery(scope, group && WORLD_BOUNDING_BOX, group);

    return (
        <FlatList
            {...refreshProps}
            data={groupPinsByCity(pins)}
            keyExtractor={([pin]) => `city/${pin.cityKey}`}
            contentContainerStyle={[tw`gap-2.5 px-3.5 pt-3`, { paddingBottom }]}
            ListHeaderComponent={
                <View style={tw`mb-1.5 flex-row gap-3 rounded-2xl bg-primary-fill p-4`}>
                    <Icon name="map-outline" color="primary-text" />
                    <View style={tw`flex-1 gap-0.5`}>
                        <Text weight="semibold">{"The map isn't available"}</Text>
                        <Text variant="metadata" color="label-secondary">
                            This version has no Google Maps. You can still browse by city.
                        </Text>
                    </View>
                </View>
            }
            ListEmptyComponent={<EmptyState isInline {...getEmptyMapMessage(scope, group)} />}
            renderItem={({ item }) => (
                <CityCard pins={item} onPress={() => actions.openCity(item)} style={tw`bg-fill`} />
            )}
        />
    );
}
