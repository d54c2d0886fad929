import type { EventId } from '../../constants/eclipses';
import { MS_PER_DAY } from '../../constants/units';
import { FORECAST_RANGE_DAYS } from '../../constants/weather';
import { getEventEndMs } from '../eclipse';

export type ForecastWindowState = 'upcoming' | 'open' | 'closed';

/** The first instant at which the provider accepts the event's date. */
export function getForecastOpeningMs(eventId: EventId): number {
  return Date.parse(eventId) - FORECAST_RANGE_DAYS * MS_PER_DAY;
}

export function getForecastWindowState(eventId: EventId, nowMs: number): ForecastWindowState {
  if (nowMs < getForecastOpeningMs(eventId)) return 'upcoming';
  return nowMs < getEventEndMs(eventId) ? 'open' : 'closed';
}
