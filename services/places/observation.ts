import type { EventId } from '../../constants/eclipses';
import { getTimeZoneRow } from '../../database/bundled/timeZones';
import type { Place } from '../../database/place';
import { memoizeByIdentity } from '../cache/memoizeByIdentity';
import { localCircumstances, type Circumstances } from '../eclipse';

/** One event as seen from one place: the model behind every screen, reminder and widget. */
export interface Observation {
  eventId: EventId;
  place: Place;
  circumstances: Circumstances;
  /** From the bundled zone table. The device's zone rules may be out of date. */
  utcOffsetMin: number;
}

const getObservationCache = memoizeByIdentity<Place, Partial<Record<EventId, Observation>>>(
  () => ({}),
);

/** Returns the same object for the same `eventId` and `place` object. */
export function getObservation(eventId: EventId, place: Place): Observation {
  const observations = getObservationCache(place);
  observations[eventId] ??= {
    eventId,
    place,
    circumstances: localCircumstances(eventId, place),
    utcOffsetMin: getTimeZoneRow(place.timeZone).offsetsMin[eventId],
  };
  return observations[eventId];
}
