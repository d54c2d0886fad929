import type { LocalizedNames, Place } from '../place';

/** A bundled town or viewing site. */
export interface Town extends Place {
  label: { kind: 'town'; names: LocalizedNames };
  countryCode: string;
  /** Row in the town table. It changes between data builds, so it must not be stored. */
  index: number;
  population: number;
}

/** Parallel columns, ordered by descending population. */
export interface TownTable {
  /** GeoNames id, or a slug for a viewing site. */
  ids: (number | string)[];
  /** `en|es|pt|ro`, where an empty or missing name equals the English one. */
  names: string[];
  /** Degrees × COORDINATE_SCALE. */
  lats: number[];
  lons: number[];
  elevationsM: number[];
  populations: number[];
  regionIndexes: number[];
  regions: { countryCode: string; timeZone: string }[];
  /** Row indexes by `getCellId`, in ascending order. */
  cells: Record<number, number[]>;
}

export const COORDINATE_SCALE = 1e5;
export const NAME_SEPARATOR = '|';

/** Identifies the 1° × 1° cell that contains a point. `lon` may lie outside −180..180. */
export function getCellId(lat: number, lon: number): number {
  return (Math.floor(lat) + 90) * 360 + ((Math.floor(lon) + 720) % 360);
}

/** Required on first use to keep it out of start-up. */
export function loadTownTable(): TownTable {
  return require('./towns.json') as TownTable;
}

function readTown(index: number): Town {
  const table = loadTownTable();
  const joinedNames = table.names[index];
  if (joinedNames === undefined) {
    throw new RangeError(`index must be in 0..${table.names.length - 1}, received ${index}`);
  }
  const [en = '', es, pt, ro] = joinedNames.split(NAME_SEPARATOR);
  const region = table.regions[table.regionIndexes[index]!]!;
  return {
    key: `town:${table.ids[index]}`,
    label: { kind: 'town', names: { en, es: es || en, pt: pt || en, ro: ro || en } },
    lat: table.lats[index]! / COORDINATE_SCALE,
    lon: table.lons[index]! / COORDINATE_SCALE,
    elevationM: table.elevationsM[index]!,
    timeZone: region.timeZone,
    countryCode: region.countryCode,
    index,
    population: table.populations[index]!,
  };
}

const townCache = new Map<number, Town>();

/** Returns the same object for the same `index`, so towns can key a WeakMap. */
export function getTown(index: number): Town {
  const town = townCache.get(index) ?? readTown(index);
  townCache.set(index, town);
  return town;
}
