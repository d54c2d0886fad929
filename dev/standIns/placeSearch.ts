import { normalizeName } from '../../services/search/normalizeName';
import { createOpenMeteoPlaceSearch } from '../../services/search/openMeteoPlaceSearch';
import type { GeocodedPlace, PlaceSearch } from '../../services/search/placeSearch';
import { simulateRequest } from './network';

/** GeoNames villages that are not bundled: the search screen hides results that are. */
const SAMPLE_ROWS = [
  [2263650, 'Sagres', 'Faro', 'PT', 37.00864, -8.94311, 31],
  [2266633, 'Marvão', 'Portalegre', 'PT', 39.39377, -7.37663, 825],
  [2510558, 'Tejeda', 'Canary Islands', 'ES', 27.99508, -15.61543, 1046],
  [662704, 'Viscri', 'Brașov', 'RO', 46.05522, 25.09389, 532],
  [2657928, 'Zermatt', 'Valais', 'CH', 46.01998, 7.74863, 1610],
  [2776943, 'Hallstatt', 'Upper Austria', 'AT', 47.56231, 13.64912, 514],
  [3170051, 'Positano', 'Campania', 'IT', 40.62829, 14.48427, 120],
] as const;

const SAMPLE_PLACES = SAMPLE_ROWS.map(
  ([geonameId, name, region, countryCode, lat, lon, elevationM]): GeocodedPlace => ({
    geonameId,
    name,
    region,
    countryCode,
    lat,
    lon,
    elevationM,
  }),
);

const livePlaceSearch = createOpenMeteoPlaceSearch();

export const devPlaceSearch: PlaceSearch = {
  search: (query, language, signal) =>
    simulateRequest(
      () =>
        SAMPLE_PLACES.filter(({ name }) => normalizeName(name).startsWith(normalizeName(query))),
      () => livePlaceSearch.search(query, language, signal),
    ),
};
