import { useRouter } from 'expo-router';
import { useCallback } from 'react';

import type { EventId } from '../../constants/eclipses';
import type { Place } from '../../database/place';
import { createSpotParams } from '../../services/links/spotLink';
import { getSavedSpotId } from '../../services/savedSpots/savedPlace';

/** Returns a stable function that opens Spot Detail. */
export function useOpenSpot(): (eventId: EventId, place: Place) => void {
  const router = useRouter();
  return useCallback(
    (eventId, place) => {
      const params = { ...createSpotParams(eventId, place), saved: getSavedSpotId(place) };
      router.push({ pathname: '/spot', params });
    },
    [router],
  );
}
