import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { EventId } from '../../constants/eclipses';
import type { Place } from '../../database/place';
import type { SavedSpot } from '../../database/savedSpots';
import { getSavedPlace, listSavedSpots } from '../../services/savedSpots/savedPlace';
import { useDatabase } from '../root/appContext';

/** The saved spots of one event, newest first. The first call reads them from storage. */
export function useSavedSpots(eventId: EventId): SavedSpot[] {
  const spots = useStore(useDatabase().getSavedSpots());
  return useMemo(() => listSavedSpots(spots, eventId), [spots, eventId]);
}

/** As `useSavedSpots`. A place keeps its identity until its spot is edited. */
export function useSavedPlaces(eventId: EventId): Place[] {
  const spots = useSavedSpots(eventId);
  return useMemo(() => spots.map(getSavedPlace), [spots]);
}
