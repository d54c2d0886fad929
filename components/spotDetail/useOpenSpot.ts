import { useRouter } from 'expo-router';
import { useCallback } from 'react';

import type { EventId } from '../../constants/eclipses';
import type { Place } from '../../database/place';
import { createSpotParams } from '../../services/links/spotLink';
import { getSavedSpotId } from '../../services/savedSpots/savedPlace';
import { useNavigateOnce } from '../ui/useNavigateOnce';

/** Returns a stable function that opens Spot Detail. */
export function useOpenSpot(): (eventId: EventId, place: Place) => void {
  const router = useRouter();
  const navigateOnce = useNavigateOnce();
  return useCallback(
    (eventId, place) => {
      const params = { ...createSpotParams(eventId, place), saved: getSavedSpotId(place) };
      navigateOnce(() => router.push({ pathname: '/spot', params }));
    },
    [navigateOnce, router],
  );
}
