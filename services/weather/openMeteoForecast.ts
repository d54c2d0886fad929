import { fetchJson } from '../http/fetchJson';
import type { ForecastRequest, ForecastService } from './forecastService';
import {
  DEFAULT_MODEL_ID,
  MODEL_IDS,
  responseSchema,
  toLocationForecasts,
  VARIABLE_SCHEMAS,
} from './openMeteoResponse';

const DEFAULT_ENDPOINT = 'https://api.open-meteo.com/v1/forecast';

/** "2027-08-02T10:00" */
function formatUtcHour(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 16);
}

function buildQuery({ locations, includesModels }: ForecastRequest): string {
  const timesMs = locations.flatMap(({ hourTimesMs }) => hourTimesMs);
  return new URLSearchParams({
    latitude: locations.map(({ lat }) => lat).join(),
    longitude: locations.map(({ lon }) => lon).join(),
    hourly: Object.keys(VARIABLE_SCHEMAS).join(),
    start_hour: formatUtcHour(Math.min(...timesMs)),
    end_hour: formatUtcHour(Math.max(...timesMs)),
    timezone: 'GMT',
    timeformat: 'unixtime',
    ...(includesModels && { models: [DEFAULT_MODEL_ID, ...Object.values(MODEL_IDS)].join() }),
  }).toString();
}

export function createOpenMeteoForecast(endpoint = DEFAULT_ENDPOINT): ForecastService {
  return {
    async fetchForecasts(request, signal) {
      const url = `${endpoint}?${buildQuery(request)}`;
      return toLocationForecasts(await fetchJson(url, responseSchema, signal), request);
    },
  };
}
