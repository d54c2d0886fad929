import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { MS_PER_MINUTE } from '../../constants/units';
import type { RequestError, RequestFailure } from '../../services/http/fetchJson';
import type { ForecastRequest } from '../../services/weather/forecastService';
import { listStaleLocations, refreshForecasts } from '../../services/weather/refreshForecasts';
import { useDatabase, useServices } from '../root/appContext';
import { useClockValue } from '../root/useClockValue';

const RETRY_INTERVAL_MS = 5 * MS_PER_MINUTE;

export interface ForecastRefresh {
  isFetching: boolean;
  /** Why the latest request failed. Null while a request runs and while the cache is fresh. */
  failure: RequestFailure | null;
  retry: () => void;
}

/** Keeps the cached forecasts of `request` fresh while the calling screen is focused. */
export function useForecastRefresh(request: ForecastRequest): ForecastRefresh {
  const services = useServices();
  const { forecasts: cache } = useDatabase();
  const isFocused = useIsFocused();
  const isEnabled = useClockValue(
    (nowMs) => isFocused && listStaleLocations(cache, request, nowMs).length > 0,
  );
  // The key changes on blur, which aborts the request: the provider runs one at a time per client.
  const locationIds = isEnabled ? request.locations.map(({ id }) => id).sort() : [];
  const { isFetching, error, refetch } = useQuery<null, RequestError>({
    queryKey: ['forecast', locationIds, request.includesModels],
    queryFn: async ({ signal }) => {
      await refreshForecasts(services, cache, request, signal);
      return null;
    },
    enabled: isEnabled,
    // `cache` holds the data and `isEnabled` decides freshness, so the query keeps nothing.
    gcTime: 0,
    refetchOnReconnect: true,
    refetchInterval: RETRY_INTERVAL_MS,
  });
  return {
    isFetching,
    failure: error && !isFetching ? error.failure : null,
    retry: () => void refetch(),
  };
}
