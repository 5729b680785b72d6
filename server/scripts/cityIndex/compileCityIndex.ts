import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { serialize } from 'node:v8';
import KDBush from 'kdbush';
import type { CityIndex } from '../../src/geo/geonames/cityIndex';
import { createStringTable } from '../../src/geo/geonames/stringTable';
import { CITY_INDEX_PATH } from '../../src/paths';
import { buildNameColumns } from './buildNameColumns';
import { buildRegion } from './buildRegion';
import { readGeonamesRecords, type GeonamesRecord } from './geonamesRecords';

export async function compileCityIndex(): Promise<void> {
    const index = buildCityIndex(await readGeonamesRecords());
    // The rename keeps a concurrent process from loading a partial file.
    const temporaryPath = `${CITY_INDEX_PATH}.${randomUUID()}`;
    await mkdir(dirname(CITY_INDEX_PATH), { recursive: true });
    await writeFile(temporaryPath, serialize(index));
    await rename(temporaryPath, CITY_INDEX_PATH);
}

export async function ensureCityIndex(): Promise<void> {
    if (!existsSync(CITY_INDEX_PATH)) await compileCityIndex();
}

function buildCityIndex(records: GeonamesRecord[]): CityIndex {
    const regionCodes = [...new Set(records.map((record) => record.regionCode))];
    const regionIdsByCode = new Map(regionCodes.map((code, regionId) => [code, regionId]));

    const tree = new KDBush(records.length, undefined, Float32Array);
    for (const { lon, lat } of records) tree.add(lon, lat);

    return {
        cities: {
            key: createStringTable(assignCityKeys(records)),
            name: createStringTable(records.map((record) => record.name)),
            lat: Float32Array.from(records, (record) => record.lat),
            lon: Float32Array.from(records, (record) => record.lon),
            population: Uint32Array.from(records, (record) => record.population),
            regionId: Uint16Array.from(records, (record) =>
                regionIdsByCode.get(record.regionCode)!,
            ),
            isDistrict: Uint8Array.from(records, (record) => Number(record.isDistrict)),
        },
        names: buildNameColumns(records),
        regions: regionCodes.map(buildRegion),
        spatialIndex: tree.finish().data,
    };
}

/**
 * Of the namesakes in a country, the most populous keeps `Portland|US`. Posts store these keys, so
 * the data package is pinned: an update that renames or reorders namesakes needs a migration.
 */
function assignCityKeys(records: GeonamesRecord[]): string[] {
    const assignedKeys = new Set<string>();
    return records.map(({ id, name, countryCode }) => {
        const key = `${name}|${countryCode}`;
        if (assignedKeys.has(key)) return `${name}-${id}|${countryCode}`;
        assignedKeys.add(key);
        return key;
    });
}
