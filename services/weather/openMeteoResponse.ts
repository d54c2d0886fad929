import { z } from 'zod';

import { MS_PER_SECOND } from '../../constants/units';
import type { ForecastModel } from '../../constants/weather';
import { percentSchema, temperatureSchema, visibilitySchema } from '../../database/forecast';
import { RequestError } from '../http/fetchJson';
import type { ForecastRequest, LocationForecast } from './forecastService';

/** The provider's blend of the best models for a location, and its default. */
export const DEFAULT_MODEL_ID = 'best_match';

export const MODEL_IDS: Record<ForecastModel, string> = {
  ECMWF: 'ecmwf_ifs025',
  ICON: 'icon_seamless',
  GFS: 'gfs_seamless',
};

export const VARIABLE_SCHEMAS = {
  cloud_cover: percentSchema,
  cloud_cover_low: percentSchema,
  cloud_cover_mid: percentSchema,
  cloud_cover_high: percentSchema,
  precipitation_probability: percentSchema,
  visibility: visibilitySchema,
  temperature_2m: temperatureSchema,
};

type Variable = keyof typeof VARIABLE_SCHEMAS;

// Values are validated as they are read, so that one bad value does not discard the batch.
const seriesSchema = z.custom<unknown[]>(Array.isArray);
const locationSchema = z.object({
  hourly: z.object({ time: z.array(z.number()) }).catchall(seriesSchema),
});

/** Several locations give an array and one location gives an object. */
export const responseSchema = z.union([
  z.array(locationSchema),
  locationSchema.transform((location) => [location]),
]);

function toLocationForecast(
  { hourly }: z.infer<typeof locationSchema>,
  hourTimesMs: number[],
  includesModels: boolean,
): LocationForecast {
  const indexes = hourTimesMs.map((timeMs) => hourly.time.indexOf(timeMs / MS_PER_SECOND));

  function readValue(variable: Variable, index: number): number | null {
    // A key has a model suffix only when more than one model covers the location.
    const series = hourly[`${variable}_${DEFAULT_MODEL_ID}`] ?? hourly[variable];
    return VARIABLE_SCHEMAS[variable].safeParse(series?.[index] ?? null).data ?? null;
  }

  function readModelCloud(model: ForecastModel): (number | null)[] {
    const series = hourly[`cloud_cover_${MODEL_IDS[model]}`];
    return indexes.map((index) => percentSchema.safeParse(series?.[index] ?? null).data ?? null);
  }

  return {
    hours: indexes.map((index, hourIndex) => ({
      timeMs: hourTimesMs[hourIndex]!,
      cloudTotalPct: readValue('cloud_cover', index),
      cloudLowPct: readValue('cloud_cover_low', index),
      cloudMidPct: readValue('cloud_cover_mid', index),
      cloudHighPct: readValue('cloud_cover_high', index),
      precipPct: readValue('precipitation_probability', index),
      visibilityM: readValue('visibility', index),
      temperatureC: readValue('temperature_2m', index),
    })),
    modelCloudPct: includesModels
      ? { ECMWF: readModelCloud('ECMWF'), ICON: readModelCloud('ICON'), GFS: readModelCloud('GFS') }
      : null,
    isSample: false,
  };
}

/** Matches by index, because the response carries the grid cells' coordinates. */
export function toLocationForecasts(
  response: z.infer<typeof responseSchema>,
  { locations, includesModels }: ForecastRequest,
): LocationForecast[] {
  if (response.length !== locations.length) {
    throw new RequestError(
      'invalidResponse',
      `Expected ${locations.length} locations, received ${response.length}`,
    );
  }
  return locations.map(({ hourTimesMs }, index) =>
    toLocationForecast(response[index]!, hourTimesMs, includesModels),
  );
}
