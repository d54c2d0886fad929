import { FORECAST_MAX_AGE_MS } from '../../constants/weather';
import type { ForecastCache } from '../../database/forecastCache';
import type { Clock } from '../clock/clock';
import type { ForecastLocation, ForecastRequest, ForecastService } from './forecastService';

/** The locations whose cached forecast is missing, expired or lacks the requested models. */
export function listStaleLocations(
  cache: ForecastCache,
  { locations, includesModels }: ForecastRequest,
  nowMs: number,
): ForecastLocation[] {
  const { getForecast } = cache.getState();
  return locations.filter(({ id }) => {
    const forecast = getForecast(id);
    if (!forecast || (includesModels && !forecast.modelCloudPct)) return true;
    const ageMs = nowMs - forecast.fetchedAtMs;
    // A negative age means that the clock was set back, so the real age is unknown.
    return ageMs < 0 || ageMs >= FORECAST_MAX_AGE_MS;
  });
}

/**
 * Fetches the stale locations of `request` together and caches them.
 *
 * @throws RequestError, leaving the cache unchanged.
 */
export async function refreshForecasts(
  services: { forecast: ForecastService; clock: Pick<Clock, 'getTimeMs'> },
  cache: ForecastCache,
  request: ForecastRequest,
  signal?: AbortSignal,
): Promise<void> {
  const locations = listStaleLocations(cache, request, services.clock.getTimeMs());
  if (locations.length === 0) return;
  const forecasts = await services.forecast.fetchForecasts({ ...request, locations }, signal);
  const fetchedAtMs = services.clock.getTimeMs();
  cache.putForecasts(
    new Map(locations.map(({ id }, index) => [id, { ...forecasts[index]!, fetchedAtMs }])),
  );
}
