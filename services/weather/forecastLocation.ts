import { MS_PER_HOUR } from '../../constants/units';
import { FORECAST_HALF_SPAN_HOURS, MAX_FORECAST_BATCH_SIZE } from '../../constants/weather';
import { getEventEndMs } from '../eclipse';
import type { Observation } from '../places/observation';
import type { ForecastLocation } from './forecastService';

/** 0.01° is about a kilometre, so an exact position never leaves the device. */
function roundCoordinate(angleDeg: number): number {
  return Math.round(angleDeg * 100) / 100;
}

export function getForecastLocationId({ eventId, place }: Observation): string {
  return `${eventId}:${roundCoordinate(place.lat)},${roundCoordinate(place.lon)}`;
}

function createForecastLocation(observation: Observation, maxMs: number): ForecastLocation {
  const firstHour = Math.round(maxMs / MS_PER_HOUR) - FORECAST_HALF_SPAN_HOURS;
  const eventEndMs = getEventEndMs(observation.eventId);
  const hourTimesMs = Array.from(
    { length: 2 * FORECAST_HALF_SPAN_HOURS + 1 },
    (_, index) => (firstHour + index) * MS_PER_HOUR,
  );
  return {
    id: getForecastLocationId(observation),
    lat: roundCoordinate(observation.place.lat),
    lon: roundCoordinate(observation.place.lon),
    // On the day the window opens, an hour of the next date would fail the whole request.
    hourTimesMs: hourTimesMs.filter((timeMs) => timeMs < eventEndMs),
  };
}

/** The first MAX_FORECAST_BATCH_SIZE distinct locations from which the eclipse is visible. */
export function listForecastLocations(observations: readonly Observation[]): ForecastLocation[] {
  const locations = new Map<string, ForecastLocation>();
  for (const observation of observations) {
    if (locations.size === MAX_FORECAST_BATCH_SIZE) break;
    const { max } = observation.circumstances;
    if (max === null) continue;
    const location = createForecastLocation(observation, max);
    locations.set(location.id, location);
  }
  return [...locations.values()];
}
