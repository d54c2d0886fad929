import type { Forecast } from '../../database/forecast';
import { getEventMonthCloudPct } from '../climate/cloudHistory';
import type { Observation } from '../places/observation';
import { getMeanCloudPct, interpolateHours } from './hourlyValues';

export interface ForecastOutlook {
  basis: 'forecast';
  /** Mean total cloud over maximum ± 1 h. */
  cloudPct: number;
  /** The weather score, 100 − `cloudPct`. */
  score: number;
  cloudAtMaxPct: number | null;
  forecast: Forecast;
}

interface HistoryOutlook {
  basis: 'history';
  /** Mean total cloud in the event's month. */
  cloudPct: number;
  score: number;
  cloudAtMaxPct: null;
}

const UNKNOWN_OUTLOOK = {
  basis: 'unknown',
  cloudPct: null,
  score: null,
  cloudAtMaxPct: null,
} as const;

export type CloudOutlook = ForecastOutlook | HistoryOutlook | typeof UNKNOWN_OUTLOOK;

/** Outlooks by place key. */
export type CloudOutlooks = ReadonlyMap<string, CloudOutlook>;

function getForecastOutlook(forecast: Forecast, maxMs: number): ForecastOutlook | null {
  const cloudPct = getMeanCloudPct(forecast.hours, maxMs);
  if (cloudPct === null) return null;
  const cloudAtMaxPct = interpolateHours(forecast.hours, maxMs, (hour) => hour.cloudTotalPct);
  return { basis: 'forecast', cloudPct, score: 100 - cloudPct, cloudAtMaxPct, forecast };
}

function getHistoryOutlook({ eventId, place }: Observation): HistoryOutlook | null {
  const cloudPct = getEventMonthCloudPct(eventId, place);
  if (cloudPct === null) return null;
  return { basis: 'history', cloudPct, score: 100 - cloudPct, cloudAtMaxPct: null };
}

/** Uses `forecast` when it has cloud values around maximum, and the monthly average otherwise. */
export function getCloudOutlook(observation: Observation, forecast: Forecast | null): CloudOutlook {
  const { max } = observation.circumstances;
  const forecastOutlook = forecast && max !== null ? getForecastOutlook(forecast, max) : null;
  return forecastOutlook ?? getHistoryOutlook(observation) ?? UNKNOWN_OUTLOOK;
}

/** A higher key is clearer. Unknown cloud is below every score, so it never ranks as clear. */
export function getWeatherSortKey(outlook: CloudOutlook | undefined): number {
  return outlook?.score ?? -1;
}
