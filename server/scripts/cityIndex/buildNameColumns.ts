import { NAME_KINDS, type NameColumns } from '../../src/geo/geonames/cityIndex';
import { createStringTable } from '../../src/geo/geonames/stringTable';
import { normalizeSearchText } from '../../src/geo/searchText';
import type { GeonamesRecord } from './geonamesRecords';

const AIRPORT_CODE_PATTERN = /^[A-Z]{3}$/;

export function buildNameColumns(records: GeonamesRecord[]): NameColumns {
    const rows = records.flatMap((record, cityId) =>
        Array.from(getKindsByName(record), ([text, kind]) => ({ text, cityId, kind })),
    );
    // Code unit order, as in `findLowerBound`.
    rows.sort((a, b) => (a.text < b.text ? -1 : Number(a.text > b.text)));
    return {
        text: createStringTable(rows.map((row) => row.text)),
        cityId: Uint32Array.from(rows, (row) => row.cityId),
        kind: Uint8Array.from(rows, (row) => row.kind),
    };
}

function getKindsByName({ name, asciiName, alternateNames }: GeonamesRecord): Map<string, number> {
    const kindsByName = new Map<string, number>();
    function addName(rawName: string, kind: number): void {
        const text = normalizeSearchText(rawName);
        if (text !== '') kindsByName.set(text, Math.min(kind, kindsByName.get(text) ?? kind));
    }

    // Each half of a bilingual name, such as Biel/Bienne, is primary too.
    const saintVariants = [name.replace(/^St\.? /, 'Saint '), name.replace(/^Saint\b/, 'St')];
    for (const primaryName of new Set([name, asciiName, ...name.split('/'), ...saintVariants])) {
        addName(primaryName, NAME_KINDS.primary);
    }
    for (const alternateName of alternateNames) {
        const isAirportCode = AIRPORT_CODE_PATTERN.test(alternateName);
        addName(alternateName, isAirportCode ? NAME_KINDS.airportCode : NAME_KINDS.alternate);
    }
    return kindsByName;
}
