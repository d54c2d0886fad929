import type { EventId } from '../../constants/eclipses';
import type { Place } from '../../database/place';
import type { CloudOutlooks } from '../../services/weather/cloudOutlook';
import { useWeather } from './useWeather';

/**
 * Returns an outlook for every place at once, and again when forecasts arrive. Call it once per
 * screen with a memoised `places`. Only the first MAX_FORECAST_BATCH_SIZE places are fetched.
 */
export function useCloudOutlooks(eventId: EventId, places: readonly Place[]): CloudOutlooks {
  return useWeather(eventId, places).outlooks;
}
