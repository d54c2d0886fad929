import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { EventId } from '../../constants/eclipses';
import type { Place } from '../../database/place';
import { getObservation, type Observation } from '../../services/places/observation';
import { getCloudOutlook, type CloudOutlooks } from '../../services/weather/cloudOutlook';
import {
  getForecastLocationId,
  listForecastLocations,
} from '../../services/weather/forecastLocation';
import { getForecastStatus, type ForecastStatus } from '../../services/weather/forecastStatus';
import { useDatabase } from '../root/appContext';
import { useForecastRefresh, type ForecastRefresh } from './useForecastRefresh';
import { useForecastWindowState } from './useForecastWindowState';

export interface Weather {
  outlooks: CloudOutlooks;
  refresh: ForecastRefresh;
  getStatus: (observation: Observation) => ForecastStatus;
}

/** The outlooks of `places` and the state of the one request that refreshes them. */
export function useWeather(
  eventId: EventId,
  places: readonly Place[],
  { includesModels = false } = {},
): Weather {
  const windowState = useForecastWindowState(eventId);
  const isWindowOpen = windowState === 'open';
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
  const refresh = useForecastRefresh({ locations, includesModels });

  function getStatus(observation: Observation): ForecastStatus {
    return getForecastStatus({
      isEclipseVisible: observation.circumstances.status !== 'none',
      windowState,
      hasOutlook: outlooks.get(observation.place.key)?.basis === 'forecast',
      isCached: isWindowOpen && cache.getForecast(getForecastLocationId(observation)) !== null,
      isFetching: refresh.isFetching,
      hasFailed: Boolean(refresh.failure),
    });
  }

  return { outlooks, refresh, getStatus };
}
