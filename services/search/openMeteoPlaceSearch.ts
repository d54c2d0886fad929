import { z } from 'zod';

import { positionSchema } from '../../database/place';
import { fetchJson } from '../http/fetchJson';
import type { GeocodedPlace, PlaceSearch } from './placeSearch';

const GEOCODING_URL = 'https://geocoding-api.open-meteo.com/v1/search';
const RESULT_COUNT = 10;
/** The API drops the sign of GeoNames' no-data value, −9999. */
const UNKNOWN_ELEVATION_M = 9999;

/** The API omits every field that is zero or empty, including `results` and a coordinate. */
const resultSchema = z.object({
  id: z.number(),
  name: z.string(),
  latitude: positionSchema.shape.lat.default(0),
  longitude: positionSchema.shape.lon.default(0),
  elevation: positionSchema.shape.elevationM.catch(UNKNOWN_ELEVATION_M),
  country_code: z.string().optional(),
  admin1: z.string().optional(),
});
const responseSchema = z.object({ results: z.array(resultSchema).default([]) });

function toGeocodedPlace(result: z.infer<typeof resultSchema>): GeocodedPlace {
  return {
    geonameId: result.id,
    name: result.name,
    lat: result.latitude,
    lon: result.longitude,
    region: result.admin1 ?? null,
    countryCode: result.country_code ?? null,
    elevationM: result.elevation < UNKNOWN_ELEVATION_M ? result.elevation : null,
  };
}

export function createOpenMeteoPlaceSearch(endpointUrl = GEOCODING_URL): PlaceSearch {
  return {
    async search(query, language, signal) {
      const url = `${endpointUrl}?name=${encodeURIComponent(query)}&count=${RESULT_COUNT}&language=${language}`;
      const { results } = await fetchJson(url, responseSchema, signal);
      return results.map(toGeocodedPlace);
    },
  };
}
