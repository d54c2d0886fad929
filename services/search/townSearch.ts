import type { Language } from '../../constants/languages';
import { MAX_TOWN_RESULTS } from '../../constants/search';
import {
  isAlias,
  isDisplayedName,
  loadSearchIndex,
  readRecordKey,
} from '../../database/bundled/searchIndex';
import { getTown, loadTownTable, type Town } from '../../database/bundled/towns';
import { findTypoMatches, findWordMatches, type MatchKind, type NameMatch } from './nameMatches';
import { normalizeName } from './normalizeName';
import { splitNameQuery } from './query';

/** A match's rank is its offset, which grows as prominence falls, times one of these penalties. */
const DISPLAYED_NAME_PENALTIES: Record<MatchKind, number> = {
  exact: 1,
  prefix: 30,
  laterWord: 900,
};
/** For an alias or a name in another language, where the row does not show why it matched. */
const OTHER_NAME_PENALTIES: Record<MatchKind, number> = { exact: 10, prefix: 1e4, laterWord: 1e6 };
/** Added to each offset, so that the first few records cannot outweigh every penalty. */
const BASE_OFFSET = 10_000;
/** Bounds the work for a short query. The most prominent towns are found first. */
const MAX_CANDIDATE_COUNT = 300;
const MAX_COUNTRY_WORD_COUNT = 3;
/** Words that road signs and addresses abbreviate, in normalised form. */
const ABBREVIATIONS = new Map([
  ['pto', 'puerto'],
  ['rm', 'ramnicu'],
  ['sf', 'sfantu'],
  ['st', 'saint'],
  ['sta', 'santa'],
  ['sto', 'santo'],
  ['tg', 'targu'],
]);

interface TownSearchResult {
  towns: Town[];
  /** True when nothing matched as typed, so that `towns` differ from the query by one letter. */
  isApproximate: boolean;
}

function readTownIndex({ offset }: NameMatch): number {
  return Number(readRecordKey(loadSearchIndex().towns, offset));
}

/** Drops non-exact alias matches unless no other match exists. */
function omitPartialAliases(matches: NameMatch[]): NameMatch[] {
  const { towns } = loadSearchIndex();
  const otherMatches = matches.filter(
    ({ kind, offset }) => kind === 'exact' || !isAlias(towns, offset),
  );
  return otherMatches.length > 0 ? otherMatches : matches;
}

/** Returns the towns of the best matches, followed by those of all other exact matches. */
function rankTowns(matches: NameMatch[], language: Language): Town[] {
  const { towns } = loadSearchIndex();
  const rankedMatches = omitPartialAliases(matches)
    .map((match) => {
      const isDisplayed = isDisplayedName(towns, match.offset, language);
      const penalties = isDisplayed ? DISPLAYED_NAME_PENALTIES : OTHER_NAME_PENALTIES;
      return { match, rank: (BASE_OFFSET + match.offset) * penalties[match.kind] };
    })
    .sort((first, second) => first.rank - second.rank);
  const townIndexes = new Set<number>();
  for (const { match } of rankedMatches) {
    if (townIndexes.size < MAX_TOWN_RESULTS || match.kind === 'exact') {
      townIndexes.add(readTownIndex(match));
    }
  }
  return [...townIndexes].map(getTown);
}

function findMatchesInCountry(name: string, countryName: string): NameMatch[] {
  const { towns, countries } = loadSearchIndex();
  const countryCodes = new Set(
    findWordMatches(countries, countryName).map(({ offset }) => readRecordKey(countries, offset)),
  );
  if (countryCodes.size === 0) return [];
  const { regions, regionIndexes } = loadTownTable();
  return findWordMatches(towns, name).filter((match) =>
    countryCodes.has(regions[regionIndexes[readTownIndex(match)]!]!.countryCode),
  );
}

/** Reads the last words of "cordoba spain" as a country. */
function findMatchesWithCountry(words: string[]): NameMatch[] {
  const maxWordCount = Math.min(MAX_COUNTRY_WORD_COUNT, words.length - 1);
  for (let wordCount = maxWordCount; wordCount > 0; wordCount--) {
    const name = words.slice(0, -wordCount).join(' ');
    const matches = findMatchesInCountry(name, words.slice(-wordCount).join(' '));
    if (matches.length > 0) return matches;
  }
  return [];
}

function findMatchesAsTyped(name: string, qualifiers: string[]): NameMatch[] {
  const { towns } = loadSearchIndex();
  const matches = findWordMatches(towns, [name, ...qualifiers].join(' '), MAX_CANDIDATE_COUNT);
  if (matches.length > 0) return matches;
  const countryName = qualifiers.at(-1);
  if (countryName === undefined) return findMatchesWithCountry(name.split(' '));
  const countryMatches = findMatchesInCountry(name, countryName);
  // Regions are not bundled, so a qualifier that selects no town is ignored.
  return countryMatches.length > 0
    ? countryMatches
    : findWordMatches(towns, name, MAX_CANDIDATE_COUNT);
}

function findMatchesWithAbbreviations(name: string, qualifiers: string[]): NameMatch[] {
  const matches = findMatchesAsTyped(name, qualifiers);
  const fullName = name.replace(/\w+/g, (word) => ABBREVIATIONS.get(word) ?? word);
  return matches.length > 0 || fullName === name
    ? matches
    : findMatchesAsTyped(fullName, qualifiers);
}

/** Searches the bundled towns by any of their names, optionally followed by a country. */
export function searchTowns(text: string, language: Language): TownSearchResult {
  const [name, ...qualifiers] = splitNameQuery(text).map(normalizeName).filter(Boolean);
  if (name === undefined) return { towns: [], isApproximate: false };
  const matches = findMatchesWithAbbreviations(name, qualifiers);
  if (matches.length > 0) return { towns: rankTowns(matches, language), isApproximate: false };
  const typoMatches = findTypoMatches(loadSearchIndex().towns, name);
  return { towns: rankTowns(typoMatches, language), isApproximate: true };
}
