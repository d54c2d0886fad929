import { EVENT_IDS } from '../../../constants/eclipses';
import {
  COORDINATE_SCALE,
  getCellId,
  NAME_SEPARATOR,
  type TownTable,
} from '../../../database/bundled/towns';
import { getEdgeDistanceKm, localCircumstances } from '../../../services/eclipse';
import { getDistanceKm } from '../../../services/geo/sphere';
import { findTimeZone } from '../../../services/places/timeZoneLookup';
import { readGazetteer, type GazetteerEntry } from '../gazetteer';
import viewingSites from '../sources/viewingSites.json';
import { writeBundledTable } from '../step';
import { getTownNames } from '../townNames';

const PATH_MARGIN_KM = 100;
const CORE_COUNTRY_CODES = new Set(['ES', 'PT', 'RO', 'MD']);
const MIN_CORE_COUNTRY_POPULATION = 5000;
const MIN_VISIBLE_POPULATION = 15_000;
const ELEVATION_FALLBACK_RADIUS_KM = 5;

function isIncluded({ lat, lon, countryCode, population, isCapital }: GazetteerEntry): boolean {
  if (CORE_COUNTRY_CODES.has(countryCode) && population > MIN_CORE_COUNTRY_POPULATION) return true;
  const observer = { lat, lon, elevationM: 0 };
  return EVENT_IDS.some((eventId) => {
    if (localCircumstances(eventId, observer).status === 'none') return false;
    if (isCapital || population > MIN_VISIBLE_POPULATION) return true;
    return (getEdgeDistanceKm(eventId, observer) ?? -Infinity) > -PATH_MARGIN_KM;
  });
}

/** The gazetteer has no elevation where its grid cell is sea, so the last resort is sea level. */
function getElevationM(entry: GazetteerEntry, entries: GazetteerEntry[]): number {
  if (entry.elevationM !== null) return entry.elevationM;
  const fallbackEntry = entries.find(
    (other) =>
      other.elevationM !== null && getDistanceKm(entry, other) < ELEVATION_FALLBACK_RADIUS_KM,
  );
  return fallbackEntry?.elevationM ?? 0;
}

function joinNames(entry: GazetteerEntry): string {
  const { en, es, pt, ro } = getTownNames(entry);
  const names = [en, ...[es, pt, ro].map((name) => (name === en ? '' : name))];
  return names.slice(0, names.findLastIndex(Boolean) + 1).join(NAME_SEPARATOR);
}

function listEntries(): GazetteerEntry[] {
  const sites = viewingSites.map((site) => ({
    ...site,
    aliases: [],
    isCapital: false,
    population: 0,
    timeZone: findTimeZone(site),
  }));
  return [...sites, ...readGazetteer().filter(isIncluded)].sort(
    (first, second) => second.population - first.population,
  );
}

function getRegionKey({ countryCode, timeZone }: GazetteerEntry): string {
  return `${countryCode} ${timeZone}`;
}

export function runStep(): void {
  const entries = listEntries();
  const entryByRegion = new Map(entries.map((entry) => [getRegionKey(entry), entry]));
  const regionKeys = [...entryByRegion.keys()];
  const cells: TownTable['cells'] = {};
  entries.forEach(({ lat, lon }, index) => (cells[getCellId(lat, lon)] ??= []).push(index));

  const table: TownTable = {
    ids: entries.map(({ id }) => id),
    names: entries.map(joinNames),
    lats: entries.map(({ lat }) => Math.round(lat * COORDINATE_SCALE)),
    lons: entries.map(({ lon }) => Math.round(lon * COORDINATE_SCALE)),
    elevationsM: entries.map((entry) => getElevationM(entry, entries)),
    populations: entries.map(({ population }) => population),
    regionIndexes: entries.map((entry) => regionKeys.indexOf(getRegionKey(entry))),
    regions: [...entryByRegion.values()].map(({ countryCode, timeZone }) => ({
      countryCode,
      timeZone,
    })),
    cells,
  };
  console.log(`  ${entries.length} towns`);
  writeBundledTable('towns.json', table);
}
