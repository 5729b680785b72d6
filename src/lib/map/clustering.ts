import type { Pin } from '@pinfolk/contract';
import Supercluster, { type PointFeature } from 'supercluster';
import { findSharedCityKey, type PinGroup } from './cityGroups';
import { sortPinsByRecency } from './pinCollection';
import { TILE_SIZE } from './projection';

/** About the width of a label, and the height of a marker with its label. */
const CLUSTER_RADIUS_POINTS = 96;

function createFeature(pin: Pin): PointFeature<Pin> {
    return {
        type: 'Feature',
        geometry: { type: 'Point', coordinates: [pin.lon, pin.lat] },
        properties: pin,
    };
}

/**
 * Merges the pins whose markers would overlap at `zoom`. Each cluster forms around its newest pin,
 * so markers on those pins stay a radius apart, which the centroids would not.
 */
export function clusterPins(pins: Pin[], zoom: number): PinGroup[] {
    // Supercluster has integer levels; the extent accounts for the fraction.
    const level = Math.floor(zoom);
    const index = new Supercluster<Pin, object>({
        radius: CLUSTER_RADIUS_POINTS,
        extent: TILE_SIZE * 2 ** (zoom - level),
        minZoom: level,
        maxZoom: level,
    }).load(sortPinsByRecency(pins).map(createFeature));

    return index.getClusters([-180, -90, 180, 90], level).map(({ properties }) => {
        const memberPins =
            'cluster_id' in properties
                ? index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties)
                : [properties];
        return sortPinsByRecency(memberPins) as PinGroup;
    });
}

/** The clusters that get a label: the first of each city, and those that span several cities. */
export function selectLabeledClusters(clusters: PinGroup[]): PinGroup[] {
    const cityKeys = clusters.map(findSharedCityKey);
    return clusters.filter((pins, index) => {
        const cityKey = cityKeys[index];
        if (cityKey) return cityKeys.indexOf(cityKey) === index;
        return pins.some((pin) => pin.cityKey !== '');
    });
}
