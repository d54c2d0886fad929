import { MS_PER_HOUR } from './units';

export const FORECAST_MODELS = ['ECMWF', 'ICON', 'GFS'] as const;

export type ForecastModel = (typeof FORECAST_MODELS)[number];

/** The provider accepts dates up to this many days after the current UTC date. */
export const FORECAST_RANGE_DAYS = 15;

/** A forecast holds the hour nearest to maximum and this many hours on each side. */
export const FORECAST_HALF_SPAN_HOURS = 3;

export const FORECAST_MAX_AGE_MS = 3 * MS_PER_HOUR;

/** Each location counts as one call against the provider's limit of 600 a minute. */
export const MAX_FORECAST_BATCH_SIZE = 250;
export const MAX_CACHED_FORECASTS = 400;

export const OPEN_METEO_URL = 'https://open-meteo.com/';
export const OPEN_METEO_LICENCE_URL = 'https://creativecommons.org/licenses/by/4.0/';

export const NEARBY_RADIUS_KM = 200;

export const CLOUD_COLORS = {
  /** Chart fills, with a contrast of at least 3:1 against the card. */
  chart: { night: '#6F7AAB', daylight: '#8590B4' },
  lit: '#E9ECF7',
  shaded: '#8E97BD',
  dark: '#4D557C',
} as const;
