import { LANGUAGES } from '../../../constants/languages';
import { COUNTRY_NAMES } from '../../../database/bundled/countries';
import { encodeRecords, type SearchIndex } from '../../../database/bundled/searchIndex';
import { loadTownTable, type Town } from '../../../database/bundled/towns';
import { findNearestTown } from '../../../services/places/nearbyTowns';
import { readGazetteer, type GazetteerEntry } from '../gazetteer';
import { getMaxObscuration } from '../maxObscuration';
import {
  listDisplayedNames,
  listForeignNames,
  listIndexedNames,
  normalizeNames,
} from '../searchNames';
import { writeBundledTable } from '../step';
import { listAlternateNames } from '../townNames';
import { listTowns } from '../townRows';

/** A town's prominence is its population times the first weight whose coverage it reaches. */
const COVERAGE_WEIGHTS = [
  { minObscuration: 1, weight: 8 },
  { minObscuration: 0.95, weight: 4 },
  { minObscuration: 0.8, weight: 1.5 },
  { minObscuration: 0.4, weight: 0.7 },
  { minObscuration: 0, weight: 0.1 },
];
/** Viewing sites have no inhabitants, so they rank as towns of this size. */
const VIEWING_SITE_POPULATION = 20_000;
/** Towns at least this prominent are also found by their names in further languages. */
const MIN_FOREIGN_NAME_PROMINENCE = 150_000;
/** Spanish towns of this size are too, for their Basque, Catalan or Galician names. */
const MIN_BILINGUAL_POPULATION = 10_000;
const COUNTRY_ALIASES: Record<string, string[]> = {
  AE: ['UAE'],
  GB: ['UK', 'England', 'Scotland', 'Wales'],
  US: ['USA'],
};
const MIN_LANDMARK_POPULATION = 30_000;
const MAX_LANDMARK_DISTANCE_KM = 400;

/** Grows with how much of the Sun the deeper of the eclipses covers at `town`. */
function getEclipseWeight(town: Town): number {
  const obscuration = getMaxObscuration(town);
  return COVERAGE_WEIGHTS.find(({ minObscuration }) => obscuration >= minObscuration)!.weight;
}

function listAliases(entry: GazetteerEntry, prominence: number, allTownNames: Set<string>) {
  const hasForeignNames =
    prominence >= MIN_FOREIGN_NAME_PROMINENCE ||
    (entry.countryCode === 'ES' && entry.population >= MIN_BILINGUAL_POPULATION);
  const foreignNames = hasForeignNames ? listForeignNames(entry, allTownNames) : [];
  return [entry.name, ...listAlternateNames(entry.id), ...foreignNames];
}

function encodeTowns(towns: Town[]): string {
  const entriesById = new Map(readGazetteer().map((entry) => [entry.id, entry]));
  const allTownNames = new Set(towns.flatMap(listDisplayedNames));
  const records = towns.map((town) => {
    const entry = entriesById.get(loadTownTable().ids[town.index]!);
    const prominence = (entry?.population ?? VIEWING_SITE_POPULATION) * getEclipseWeight(town);
    const aliases = entry ? listAliases(entry, prominence, allTownNames) : [];
    return { key: town.index, prominence, names: listIndexedNames(town, aliases) };
  });
  return encodeRecords(records.sort((first, second) => second.prominence - first.prominence));
}

function encodeCountries(): string {
  const records = Object.entries(COUNTRY_NAMES).map(([key, names]) => {
    const spellings = [key, ...Object.values(names), ...(COUNTRY_ALIASES[key] ?? [])];
    return {
      key,
      names: normalizeNames(spellings).map((name) => ({ name, languages: LANGUAGES })),
    };
  });
  return encodeRecords(records);
}

function listTownsWithNamesakes(towns: Town[]): Town[] {
  const townsByName = new Map<string, Town[]>();
  for (const town of towns) {
    for (const name of listDisplayedNames(town)) {
      const key = `${town.countryCode} ${name}`;
      townsByName.set(key, [...(townsByName.get(key) ?? []), town]);
    }
  }
  return [...townsByName.values()].filter((namesakes) => namesakes.length > 1).flat();
}

function findLandmarks(towns: Town[]): SearchIndex['landmarks'] {
  const landmarks: SearchIndex['landmarks'] = {};
  for (const town of listTownsWithNamesakes(towns)) {
    const landmark = findNearestTown(
      town,
      MAX_LANDMARK_DISTANCE_KM,
      ({ countryCode, population, label }) =>
        countryCode === town.countryCode &&
        population > Math.max(MIN_LANDMARK_POPULATION, 2 * town.population) &&
        label.names.en !== town.label.names.en,
    );
    if (landmark) landmarks[town.index] = landmark.town.index;
  }
  return landmarks;
}

export function runStep(): void {
  const towns = listTowns();
  const searchIndex: SearchIndex = {
    towns: encodeTowns(towns),
    countries: encodeCountries(),
    landmarks: findLandmarks(towns),
  };
  writeBundledTable('searchIndex.json', searchIndex);
}
