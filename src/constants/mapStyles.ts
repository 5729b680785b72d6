import type { MapStyleElement } from 'react-native-maps';
import type { ColorScheme } from './colors';

type MapPalette = Record<'water' | 'land' | 'park' | 'road' | 'border' | 'label', string>;

/** A quiet Google Maps style, on which the photos stand out. */
function createMapStyle({ water, land, park, road, border, label }: MapPalette): MapStyleElement[] {
    return [
        { elementType: 'geometry', stylers: [{ color: land }] },
        { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
        { elementType: 'labels.text.fill', stylers: [{ color: label }] },
        { elementType: 'labels.text.stroke', stylers: [{ color: land }] },
        {
            featureType: 'administrative',
            elementType: 'geometry.stroke',
            stylers: [{ color: border }],
        },
        { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
        { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: park }] },
        { featureType: 'road', elementType: 'geometry', stylers: [{ color: road }] },
        { featureType: 'water', elementType: 'geometry', stylers: [{ color: water }] },
    ];
}

export const MAP_STYLES_BY_SCHEME: Record<ColorScheme, MapStyleElement[]> = {
    light: createMapStyle({
        water: '#CFE6EF',
        land: '#F6F6F2',
        park: '#E2EEDC',
        road: '#FFFFFF',
        border: '#B8BDC5',
        label: '#4B5563',
    }),
    dark: createMapStyle({
        water: '#0A1820',
        land: '#22262B',
        park: '#1E2B27',
        road: '#343A41',
        border: '#4E555F',
        label: '#A1A1A6',
    }),
};
