import type { Forecast } from '../../database/forecast';
import type { Coordinates } from '../geo/sphere';

/** Coordinates rounded to 0.01°, with the hours to fetch. */
export interface ForecastLocation extends Coordinates {
  /** Identifies the event and the rounded coordinates. */
  id: string;
  /** Consecutive whole UTC hours. */
  hourTimesMs: number[];
}

export interface ForecastRequest {
  locations: ForecastLocation[];
  includesModels: boolean;
}

export type LocationForecast = Omit<Forecast, 'fetchedAtMs'>;

export interface ForecastService {
  /**
   * Makes one request and returns one forecast per location, in request order.
   *
   * @throws RequestError
   */
  fetchForecasts(request: ForecastRequest, signal?: AbortSignal): Promise<LocationForecast[]>;
}
