import type { Coordinates } from '@pinfolk/contract';
import { distance } from 'geokdbush';
import type KDBush from 'kdbush';
import type { CityIndex } from './cityIndex';

const MAX_DISTANCE_KM = 50;
const KM_PER_DEGREE = 111;
const RADIUS_KM_PER_SQRT_POPULATION = 0.007;
const MIN_RADIUS_KM = 1;
const MAX_RADIUS_KM = 30;

interface Candidate {
    cityId: number;
    distanceKm: number;
    /** The distance in units of the city's estimated radius: at most 1 inside the city. */
    relativeDistance: number;
}

/**
 * Returns the city that a traveler would name. The nearest center is often a suburb's (Neuilly for
 * the Eiffel Tower), so the most populous city that covers the point wins. It must be in the
 * nearest place's region, or a city would claim its neighbor across a border.
 */
export function findCityId(index: CityIndex, tree: KDBush, point: Coordinates): number | null {
    const { regionId, population } = index.cities;
    const candidates = findCandidates(index, tree, point);
    if (candidates.length === 0) return null;

    const nearest = findMinimum(candidates, ({ distanceKm }) => distanceKm);
    const covering = candidates.filter(
        ({ cityId, relativeDistance }) =>
            relativeDistance <= 1 && regionId[cityId] === regionId[nearest.cityId],
    );
    return covering.length > 0
        ? findMinimum(covering, ({ cityId }) => -population[cityId]!).cityId
        : findMinimum(candidates, ({ relativeDistance }) => relativeDistance).cityId;
}

function findCandidates({ cities }: CityIndex, tree: KDBush, point: Coordinates): Candidate[] {
    const candidates: Candidate[] = [];
    for (const cityId of findIdsInEnclosingBox(tree, point)) {
        if (cities.isDistrict[cityId]) continue;
        const distanceKm = distance(point.lon, point.lat, cities.lon[cityId]!, cities.lat[cityId]!);
        if (distanceKm > MAX_DISTANCE_KM) continue;
        const relativeDistance = distanceKm / estimateRadiusKm(cities.population[cityId]!);
        candidates.push({ cityId, distanceKm, relativeDistance });
    }
    return candidates;
}

function findIdsInEnclosingBox(tree: KDBush, { lat, lon }: Coordinates): number[] {
    const latDelta = MAX_DISTANCE_KM / KM_PER_DEGREE;
    const lonDelta = latDelta / Math.cos((lat * Math.PI) / 180);
    function findIdsAround(centerLon: number): number[] {
        return tree.range(
            centerLon - lonDelta,
            lat - latDelta,
            centerLon + lonDelta,
            lat + latDelta,
        );
    }
    // The second box covers the part of the first that lies across the antimeridian.
    return findIdsAround(lon).concat(findIdsAround(lon < 0 ? lon + 360 : lon - 360));
}

function estimateRadiusKm(population: number): number {
    const radiusKm = RADIUS_KM_PER_SQRT_POPULATION * Math.sqrt(population);
    return Math.min(Math.max(radiusKm, MIN_RADIUS_KM), MAX_RADIUS_KM);
}

function findMinimum(candidates: Candidate[], getValue: (item: Candidate) => number): Candidate {
    return candidates.reduce((best, item) => (getValue(item) < getValue(best) ? item : best));
}
