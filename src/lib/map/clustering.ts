import type { Coordinates, Pin } from '@pinfolk/contract';
import Supercluster, { type PointFeature } from 'supercluster';
import { findSharedCityKey, type PinGroup } from './cityGroups';
import { sortPinsByRecency } from './pinCollection';
import { TILE_SIZE } from './projection';

/** About the height of a marker with its label. */
const CLUSTER_RADIUS_POINTS = 84;

export interface PinCluster extends Coordinates {
    pins: PinGroup;
}

function createFeature(pin: Pin): PointFeature<Pin> {
    return {
        type: 'Feature',
        geometry: { type: 'Point', coordinates: [pin.lon, pin.lat] },
        properties: pin,
    };
}

/** Merges the pins whose markers would overlap at `zoom`. Pins on one spot merge at any zoom. */
export function clusterPins(pins: Pin[], zoom: number): PinCluster[] {
    // Supercluster has integer levels; the extent accounts for the fraction.
    const level = Math.floor(zoom);
    const index = new Supercluster<Pin, object>({
        radius: CLUSTER_RADIUS_POINTS,
        extent: TILE_SIZE * 2 ** (zoom - level),
        minZoom: level,
        maxZoom: level + 1,
    }).load(pins.map(createFeature));

    return index.getClusters([-180, -90, 180, 90], level).map(({ geometry, properties }) => {
        const [lon, lat] = geometry.coordinates as [number, number];
        const memberPins =
            'cluster_id' in properties
                ? index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties)
                : [properties];
        return { lat, lon, pins: sortPinsByRecency(memberPins) as PinGroup };
    });
}

/** The clusters that get a label: the first of each city, and those that span several cities. */
export function selectLabeledClusters(clusters: PinCluster[]): PinCluster[] {
    const cityKeys = clusters.map(({ pins }) => findSharedCityKey(pins));
    return clusters.filter(({ pins }, index) => {
        const cityKey = cityKeys[index];
        if (cityKey) return cityKeys.indexOf(cityKey) === index;
        return pins.some((pin) => pin.cityKey !== '');
    });
}
