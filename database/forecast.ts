import { z } from 'zod';

import { FORECAST_MODELS } from '../constants/weather';

/** Null means unknown, in these and in every forecast value. */
export const percentSchema = z.number().min(0).max(100).nullable();
export const visibilitySchema = z.number().min(0).nullable();
export const temperatureSchema = z.number().min(-100).max(100).nullable();

const forecastHourSchema = z.object({
  timeMs: z.number(),
  cloudTotalPct: percentSchema,
  /** A layer can exceed `cloudTotalPct`. */
  cloudLowPct: percentSchema,
  cloudMidPct: percentSchema,
  cloudHighPct: percentSchema,
  /** Covers the hour that ends at `timeMs`. The other values are instantaneous. */
  precipPct: percentSchema,
  visibilityM: visibilitySchema,
  temperatureC: temperatureSchema,
});

export const forecastSchema = z.object({
  /** Consecutive whole UTC hours. */
  hours: z.array(forecastHourSchema).min(1),
  /** Total cloud by model, parallel to `hours`. Null when the request did not include models. */
  modelCloudPct: z.record(z.enum(FORECAST_MODELS), z.array(percentSchema)).nullable(),
  /** True when the values are not a real forecast. */
  isSample: z.boolean(),
  fetchedAtMs: z.number(),
});

export type ForecastHour = z.infer<typeof forecastHourSchema>;
export type Forecast = z.infer<typeof forecastSchema>;
