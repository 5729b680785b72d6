import { normalizeSingleLineText, type GeocodedPlace, type PlaceInput } from '@pinfolk/contract';
import { Redirect, router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { cacheGeocodedPlace } from '@/api/places';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { Header } from '@/components/ui/Header';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { CurrentLocationRow } from './CurrentLocationRow';
import { finishPlacePicker } from './finishPlacePicker';
import { PlaceSearchResults } from './PlaceSearchResults';
import { RecentPlaces } from './RecentPlaces';

const SEARCH_DEBOUNCE_MS = 250;

export function PlaceSearchScreen(): ReactElement {
    const { tw } = useTheme();
    const { placePickerStore, queryClient } = useServices();
    const paddingBottom = useBottomPadding();
    const [isOpenedByField] = useState(() => placePickerStore.getState().onPick !== null);
    const [inputText, setInputText] = useState('');
    const searchText = normalizeSingleLineText(inputText);
    const [debouncedSearchText] = useDebounce(searchText, SEARCH_DEBOUNCE_MS);
    if (!isOpenedByField) return <Redirect href="/" />;

    function adjustPlace(initialPlace: PlaceInput): void {
        Keyboard.dismiss();
        placePickerStore.setState({ initialPlace });
        router.navigate({ pathname: '/place-picker/adjust', params: { from: 'search' } });
    }

    function selectPlace(place: GeocodedPlace): void {
        cacheGeocodedPlace(queryClient, place);
        adjustPlace({ ...place, source: 'search' });
    }

    /** A recent place was adjusted when it was first used. */
    function selectRecentPlace(place: GeocodedPlace): void {
        const { name, lat, lon } = place;
        cacheGeocodedPlace(queryClient, place);
        finishPlacePicker(
            placePickerStore,
            { name, lat, lon, source: 'search' },
            { screenCount: 1 },
        );
    }

    return (
        <Screen>
            <Header title="Choose place" />
            <OfflineBanner />
            <View style={tw`px-5 pt-3 pb-2`}>
                <SearchField
                    autoFocus
                    label="Search cities"
                    value={inputText}
                    onChangeText={setInputText}
                />
            </View>
            <FormScrollView keyboardDismissMode="on-drag" contentContainerStyle={{ paddingBottom }}>
                {searchText === '' ? (
                    <>
                        <CurrentLocationRow
                            onLocate={(coordinates) =>
                                adjustPlace({ ...coordinates, name: '', source: 'current' })
                            }
                        />
                        <RecentPlaces onSelect={selectRecentPlace} />
                    </>
                ) : (
                    <PlaceSearchResults searchText={debouncedSearchText} onSelect={selectPlace} />
                )}
            </FormScrollView>
        </Screen>
    );
}
