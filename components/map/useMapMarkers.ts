import { useMemo } from 'react';

import type { EventId } from '../../constants/eclipses';
import type { Place } from '../../database/place';
import { listMarkers, type MapMarker } from '../../services/map/markers';
import { listRecommendedSpots } from '../../services/spots/recommendedSpots';
import type { Recommendation } from '../../services/spots/rule';
import { useHasPainted } from '../ui/AfterFirstPaint';

export function useMapMarkers(
  eventId: EventId,
  selectedPlace: Place | null,
  savedPlaces: Place[],
): MapMarker[] {
  // Rating loads the cloud and skyline tables, which the first paint does not wait for.
  const hasPainted = useHasPainted();
  return useMemo(() => {
    const spots = hasPainted ? listRecommendedSpots(eventId) : [];
    const listBadgedPlaces = (badge: Recommendation) =>
      spots.filter(({ rating }) => rating.badge === badge).map((spot) => spot.observation.place);
    return listMarkers({
      selected: selectedPlace ? [selectedPlace] : [],
      saved: savedPlaces,
      best: listBadgedPlaces('best'),
      great: listBadgedPlaces('great'),
    });
  }, [eventId, selectedPlace, savedPlaces, hasPainted]);
}
