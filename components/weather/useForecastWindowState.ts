import type { EventId } from '../../constants/eclipses';
import {
  getForecastWindowState,
  type ForecastWindowState,
} from '../../services/weather/forecastWindow';
import { useClockValue } from '../root/useClockValue';

export function useForecastWindowState(eventId: EventId): ForecastWindowState {
  return useClockValue((nowMs) => getForecastWindowState(eventId, nowMs));
}
