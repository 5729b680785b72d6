import { WORLD_BOUNDING_BOX, type Group } from '@pinfolk/contract';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { usePinsQuery, type PinScope } from '@/api/pins';
import { EmptyState } from '@/components/ui/EmptyState';
import { MeasuredView } from '@/components/ui/MeasuredView';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { filterPins } from '@/lib/map/pinCollection';
import { CityList } from './CityList';
import { ClusterSheet } from './ClusterSheet';
import { getEmptyMapMessage } from './emptyMapMessage';
import { InteractiveMap } from './InteractiveMap';
import { MapSkeleton } from './MapSkeleton';
import type { MapFocus } from './useMapCamera';
import { usePinNavigation } from './usePinNavigation';

interface PostMapProps {
    scope: PinScope;
    /** Shows only the posts by the members of this group. */
    group?: Group;
    focus?: MapFocus;
    /** Height of the parent's own overlay at the top. */
    topInset?: number;
}

/** The posts of `scope` on a map that fills its parent. */
export function PostMap({ scope, group, focus, topInset = 0 }: PostMapProps): ReactElement {
    const { tw } = useTheme();
    const { isAvailable } = useServices().device.map;
    const pinsQuery = usePinsQuery(scope);
    const authorIds = group?.memberIds;
    const pins = useMemo(
        () => filterPins(pinsQuery.data ?? [], { bounds: WORLD_BOUNDING_BOX, authorIds }),
        [pinsQuery.data, authorIds],
    );
    const { actions, sheetPins, closeSheet } = usePinNavigation(scope, pins);
    useRefetchOnFocus([pinsQuery]);

    function renderContent(): ReactElement {
        const contentProps = { scope, group, pins, actions };
        if (!pinsQuery.data) {
            const skeleton = isAvailable ? <MapSkeleton /> : undefined;
            return <QueryFallback query={pinsQuery} skeleton={skeleton} />;
        }
        if (pins.length === 0 && scope.type !== 'all') {
            return <EmptyState {...getEmptyMapMessage(scope, group)} />;
        }
        if (!isAvailable) return <CityList {...contentProps} onRefresh={pinsQuery.refetch} />;
        return (
            <MeasuredView style={tw`absolute inset-0`}>
                {(size) => (
                    <InteractiveMap
                        {...contentProps}
                        focus={focus}
                        size={size}
                        topInset={topInset}
                    />
                )}
            </MeasuredView>
        );
    }

    return (
        <View style={[tw`flex-1`, { paddingTop: topInset }]}>
            {renderContent()}
            {sheetPins && (
                <ClusterSheet
                    pins={sheetPins}
                    hasCityRows={scope.type === 'all'}
                    actions={actions}
                    onClose={closeSheet}
                />
            )}
        </View>
    );
}
