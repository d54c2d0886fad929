import { loadSearchIndex } from '../../database/bundled/searchIndex';
import { getTown, loadTownTable, type Town } from '../../database/bundled/towns';
import type { Place } from '../../database/place';
import { getBearingDeg, getDistanceKm, type Coordinates } from '../geo/sphere';
import type { Formatter } from '../i18n/formatter';
import { createPointPlace } from '../places/pointPlace';
import type { GeocodedPlace } from './placeSearch';

export interface ResultRow {
  place: Place;
  /** Shown after the country, to tell the place from others of its name. */
  locality?: string | null;
}

/** A town with a namesake in its country is located as "23 km north of León". */
export function createTownRow(town: Town, formatter: Formatter): ResultRow {
  const landmarkIndex = loadSearchIndex().landmarks[town.index];
  if (landmarkIndex === undefined) return { place: town };
  const landmark = getTown(landmarkIndex);
  const locality = formatter.t('search.nearTown', {
    displacement: formatter.formatDisplacement(
      getDistanceKm(landmark, town),
      getBearingDeg(landmark, town),
    ),
    town: formatter.formatPlaceName(landmark),
  });
  return { place: town, locality };
}

/** A result that is also bundled becomes the bundled town, with its names in every language. */
function toPlace(result: GeocodedPlace): Place {
  const townIndex = loadTownTable().ids.indexOf(result.geonameId);
  if (townIndex >= 0) return getTown(townIndex);
  const place = createPointPlace(result);
  return { ...place, countryCode: result.countryCode ?? place.countryCode };
}

/** Returns one row for each distinct place in `results` that is not among `displayedTowns`. */
export function listGeocodedRows(results: GeocodedPlace[], displayedTowns: Town[]): ResultRow[] {
  const displayedKeys = new Set(displayedTowns.map(({ key }) => key));
  const rows: ResultRow[] = [];
  for (const result of results) {
    const place = toPlace(result);
    if (!displayedKeys.has(place.key)) rows.push({ place, locality: result.region });
    displayedKeys.add(place.key);
  }
  return rows;
}

/** Repeats `coordinates` as they were understood, unless they are already the place's name. */
export function createCoordinateRow(coordinates: Coordinates, formatter: Formatter): ResultRow {
  const place = createPointPlace(coordinates);
  const isNamed = place.label.kind !== 'coordinates';
  return { place, locality: isNamed ? formatter.formatCoordinates(place) : null };
}
