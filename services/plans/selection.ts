import { EVENT_IDS, type EventId } from '../../constants/eclipses';
import type { Place } from '../../database/place';

/** An event with no selection of its own uses that of the latest event that has one. */
export function getSelectedPlace(
  selections: ReadonlyMap<string, Place>,
  eventId: EventId,
): Place | null {
  const fallbackEventId = EVENT_IDS.findLast((candidate) => selections.has(candidate));
  return selections.get(eventId) ?? selections.get(fallbackEventId ?? eventId) ?? null;
}
