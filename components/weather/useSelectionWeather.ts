import { useMemo } from 'react';

import type { Observation } from '../../services/places/observation';
import { listForecastSpots, listNearbySpots } from '../../services/weather/clearerNearby';
import { useComparison } from '../compare/useComparison';
import { useForecastWindowState } from './useForecastWindowState';
import { useWeather } from './useWeather';

/** One request for the selected place, the comparison set and the recommended spots nearby. */
export function useSelectionWeather(observation: Observation) {
  const { eventId, place } = observation;
  const isWindowOpen = useForecastWindowState(eventId) === 'open';
  const comparedPlaces = useComparison(eventId).places;
  const spots = useMemo(
    () => (isWindowOpen ? listNearbySpots(observation) : []),
    [isWindowOpen, observation],
  );
  const places = useMemo(
    () => [place, ...comparedPlaces, ...spots.map((spot) => spot.observation.place)],
    [place, comparedPlaces, spots],
  );
  const weather = useWeather(eventId, places, { includesModels: true });
  return { weather, comparedPlaces, nearbySpots: listForecastSpots(spots, weather.outlooks) };
}
