import {
    MAX_PLACE_NAME_LENGTH,
    placeNameSchema,
    roundCoordinates,
    type Coordinates,
    type GeocodedPlace,
    type PlaceInput,
} from '@pinfolk/contract';
import { useState } from 'react';
import { useReverseGeocodeQuery } from '@/api/places';
import { describeNameError } from '@/lib/nameValidation';
import { areCoordinatesEqual, hasCustomName, isAtCityCenter } from '@/lib/places';

export interface PlaceForm {
    /** What the post will carry. */
    place: PlaceInput;
    /** The position of the pin, before rounding. */
    coordinates: Coordinates;
    /** The city of the pin; undefined while it loads, and offline. */
    geocoded: GeocodedPlace | undefined;
    hasGeocodingFailed: boolean;
    /** Empty for a place that is named after its city. */
    customName: string;
    nameError: string | undefined;
    hasChanges: boolean;
    isCityOnly: boolean;
    /** True once the member has chosen "City only", which no movement of the map may undo. */
    isPinLocked: boolean;
    setCustomName(name: string): void;
    setIsCityOnly(isCityOnly: boolean): void;
    movePin(coordinates: Coordinates): void;
}

export function usePlaceForm(initialPlace: PlaceInput): PlaceForm {
    const [exactCoordinates, setExactCoordinates] = useState(roundCoordinates(initialPlace));
    // Both are undefined until the member changes them, since their defaults need the city.
    const [editedName, setCustomName] = useState<string>();
    const [isCityOnlySelected, setIsCityOnly] = useState<boolean>();
    const initialGeocoded = useReverseGeocodeQuery(initialPlace).data;
    const { data: geocoded, isError } = useReverseGeocodeQuery(exactCoordinates);

    const isCityOnly = isCityOnlySelected ?? isAtCityCenter(initialGeocoded);
    const coordinates = isCityOnly && geocoded?.cityCenter ? geocoded.cityCenter : exactCoordinates;
    const initialName = hasCustomName(initialPlace, initialGeocoded) ? initialPlace.name : '';
    const customName = editedName ?? initialName;
    const parsedName = placeNameSchema.safeParse(customName);

    return {
        place: {
            ...roundCoordinates(coordinates),
            name: parsedName.data || geocoded?.cityName || '',
            source: initialPlace.source,
        },
        coordinates,
        geocoded,
        hasGeocodingFailed: isError,
        customName,
        nameError: parsedName.success
            ? undefined
            : (describeNameError(customName, MAX_PLACE_NAME_LENGTH) ??
              "This name has a character that can't be used."),
        hasChanges: customName !== initialName || !areCoordinatesEqual(coordinates, initialPlace),
        isCityOnly,
        isPinLocked: isCityOnlySelected === true,
        setCustomName,
        setIsCityOnly,
        movePin(pinCoordinates) {
            setExactCoordinates(pinCoordinates);
            setIsCityOnly(false);
        },
    };
}
