import { useMemo } from 'react';

import type { EventId } from '../../constants/eclipses';
import { getObservation, type Observation } from '../../services/places/observation';
import { listShortlistTowns } from '../../services/spots/recommendedSpots';
import type { CloudOutlooks } from '../../services/weather/cloudOutlook';
import { useSavedPlaces } from '../savedSpots/useSavedPlaces';
import { useCloudOutlooks } from '../weather/useCloudOutlooks';

/** The shortlist and the saved spots of an event, with their cloud outlooks. */
export function useSpots(eventId: EventId): {
  observations: Observation[];
  outlooks: CloudOutlooks;
} {
  const savedPlaces = useSavedPlaces(eventId);
  const places = useMemo(
    () => [...listShortlistTowns(eventId), ...savedPlaces],
    [eventId, savedPlaces],
  );
  const observations = useMemo(
    () => places.map((place) => getObservation(eventId, place)),
    [eventId, places],
  );
  return { observations, outlooks: useCloudOutlooks(eventId, places) };
}
