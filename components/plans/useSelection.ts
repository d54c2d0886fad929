import { useStore } from 'zustand';

import type { EventId } from '../../constants/eclipses';
import type { Place } from '../../database/place';
import { getDefaultEventId } from '../../services/eclipse';
import { getObservation, type Observation } from '../../services/places/observation';
import { getSelectedPlace } from '../../services/plans/selection';
import { useDatabase, useSetting } from '../root/appContext';
import { useClockValue } from '../root/useClockValue';

export function useEventId(): EventId {
  const defaultEventId = useClockValue(getDefaultEventId);
  return useSetting('eventOverride') ?? defaultEventId;
}

export function useSelectedPlace(eventId: EventId): Place | null {
  return useStore(useDatabase().selections, (selections) => getSelectedPlace(selections, eventId));
}

/** The selected event at the selected place, or null before a place is chosen. */
export function useOptionalSelection(): Observation | null {
  const eventId = useEventId();
  const place = useSelectedPlace(eventId);
  return place && getObservation(eventId, place);
}

/** For routes that the root layout mounts only once a place is chosen. */
export function useSelection(): Observation {
  const selection = useOptionalSelection();
  if (!selection) throw new Error('useSelection requires a selected place');
  return selection;
}
