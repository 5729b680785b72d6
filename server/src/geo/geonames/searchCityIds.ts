import { normalizeSearchText } from '../searchText';
import { getRegion, NAME_KINDS, type CityIndex } from './cityIndex';
import { findLowerBound } from './stringTable';

const MAX_RESULT_COUNT = 10;

/**
 * A match scores its city's population times one of these factors. Whole names rank above prefixes
 * (`bath`: Bath, then Bathinda) and primary names above alternate ones, unless the other city is
 * many times larger (`par`: Paris, then Par; `Roma`: Rome, then Roma in Texas).
 */
const SCORE_FACTORS_BY_NAME_KIND = {
    [NAME_KINDS.primary]: { whole: 3000, partial: 100 },
    [NAME_KINDS.cognate]: { whole: 500, partial: 5 },
    [NAME_KINDS.alternate]: { whole: 30, partial: 1 },
    [NAME_KINDS.airportCode]: { whole: 1, partial: 0 },
};

/** `text + MIN_SUFFIX` sorts directly after `text`, and `text + MAX_SUFFIX` after its extensions. */
const MIN_SUFFIX = '\u0000';
const MAX_SUFFIX = '\uffff';

interface Match {
    cityId: number;
    score: number;
}

/** Matches the start of a name, or a whole name followed by a region or country. Best first. */
export function searchCityIds(index: CityIndex, query: string): number[] {
    const text = normalizeSearchText(query);
    if (text === '') return [];

    const ranking: Match[] = [];
    rankPrefixMatches(ranking, index, text);
    const words = text.split(' ');
    for (let wordCount = 1; wordCount < words.length; wordCount += 1) {
        const name = words.slice(0, wordCount).join(' ');
        rankQualifiedMatches(ranking, index, name, words.slice(wordCount));
    }

    // The data has one name per region, so `München, Bayern` is retried as `München`.
    if (ranking.length === 0 && query.includes(',')) {
        return searchCityIds(index, query.slice(0, query.indexOf(',')));
    }
    return ranking.map(({ cityId }) => cityId);
}

function rankPrefixMatches(ranking: Match[], index: CityIndex, prefix: string): void {
    const { names } = index;
    const wholeNameEnd = findLowerBound(names.text, prefix + MIN_SUFFIX);
    const end = findLowerBound(names.text, prefix + MAX_SUFFIX);
    for (let row = findLowerBound(names.text, prefix); row < end; row += 1) {
        insertMatch(ranking, scoreName(index, row, row < wholeNameEnd ? 'whole' : 'partial'));
    }
}

function rankQualifiedMatches(
    ranking: Match[],
    index: CityIndex,
    name: string,
    qualifiers: string[],
): void {
    const { names } = index;
    const end = findLowerBound(names.text, name + MIN_SUFFIX);
    for (let row = findLowerBound(names.text, name); row < end; row += 1) {
        const { searchWords } = getRegion(index, names.cityId[row]!);
        const isInRegion = qualifiers.every((qualifier) =>
            searchWords.some((word) => word.startsWith(qualifier)),
        );
        if (isInRegion) insertMatch(ranking, scoreName(index, row, 'partial'));
    }
}

function scoreName({ names, cities }: CityIndex, row: number, extent: 'whole' | 'partial'): Match {
    const cityId = names.cityId[row]!;
    const factor = SCORE_FACTORS_BY_NAME_KIND[names.kind[row]!]![extent];
    // A population of 0 means unknown.
    return { cityId, score: Math.max(cities.population[cityId]!, 1) * factor };
}

/** Keeps `ranking` sorted, bounded, and with each city once, at its best score. */
function insertMatch(ranking: Match[], { cityId, score }: Match): void {
    if (score <= (ranking[MAX_RESULT_COUNT - 1]?.score ?? 0)) return;
    const existingMatch = ranking.find((match) => match.cityId === cityId);
    if (existingMatch) existingMatch.score = Math.max(existingMatch.score, score);
    else ranking.push({ cityId, score });
    ranking.sort((a, b) => b.score - a.score).splice(MAX_RESULT_COUNT);
}
