import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { EventId } from '../../constants/eclipses';
import type { Place } from '../../database/place';
import { getObservation } from '../../services/places/observation';
import { getCloudOutlook, type CloudOutlooks } from '../../services/weather/cloudOutlook';
import {
  getForecastLocationId,
  listForecastLocations,
} from '../../services/weather/forecastLocation';
import { useDatabase } from '../root/appContext';
import { useForecastRefresh, type ForecastRefresh } from './useForecastRefresh';
import { useForecastWindowState } from './useForecastWindowState';

/** The outlooks of `places` and the state of the one request that refreshes them. */
export function useWeather(
  eventId: EventId,
  places: readonly Place[],
  { includesModels = false } = {},
): { outlooks: CloudOutlooks; refresh: ForecastRefresh } {
  const isWindowOpen = useForecastWindowState(eventId) === 'open';
  const cache = useStore(useDatabase().forecasts);
  const observations = useMemo(
    () => places.map((place) => getObservation(eventId, place)),
    [eventId, places],
  );
  const locations = useMemo(
    () => (isWindowOpen ? listForecastLocations(observations) : []),
    [isWindowOpen, observations],
  );
  const outlooks = useMemo(() => {
    const entries = observations.map((observation) => {
      const forecast = isWindowOpen ? cache.getForecast(getForecastLocationId(observation)) : null;
      return [observation.place.key, getCloudOutlook(observation, forecast)] as const;
    });
    return new Map(entries);
  }, [cache, isWindowOpen, observations]);
  return { outlooks, refresh: useForecastRefresh({ locations, includesModels }) };
}
