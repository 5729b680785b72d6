import { NAME_KINDS, type NameColumns } from '../../src/geo/geonames/cityIndex';
import { createStringTable } from '../../src/geo/geonames/stringTable';
import { normalizeSearchText } from '../../src/geo/searchText';
import type { GeonamesRecord } from './geonamesRecords';

const AIRPORT_CODE_PATTERN = /^[A-Z]{3}$/;
const COGNATE_PREFIX_LENGTH = 3;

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
    function addName(text: string, kind: number): void {
        if (text !== '') kindsByName.set(text, Math.min(kind, kindsByName.get(text) ?? kind));
    }

    // Each half of a bilingual name, such as Biel/Bienne, is primary too.
    const saintVariants = [name.replace(/^St\.? /, 'Saint '), name.replace(/^Saint\b/, 'St')];
    for (const primaryName of new Set([name, asciiName, ...name.split('/'), ...saintVariants])) {
        addName(normalizeSearchText(primaryName), NAME_KINDS.primary);
    }

    const cognatePrefix = normalizeSearchText(name).slice(0, COGNATE_PREFIX_LENGTH);
    for (const alternateName of alternateNames) {
        const text = normalizeSearchText(alternateName);
        if (AIRPORT_CODE_PATTERN.test(alternateName)) addName(text, NAME_KINDS.airportCode);
        else if (text.startsWith(cognatePrefix)) addName(text, NAME_KINDS.cognate);
        else addName(text, NAME_KINDS.alternate);
    }
    return kindsByName;
}
