import type { EventId } from '../../constants/eclipses';
import type { Place } from '../../database/place';
import { parseEventId } from '../eclipse';
import { resolveLinkedPlace } from './linkedPlace';
import { parseSpotLink, type QueryParams, type SpotLinkError } from './parseSpotLink';

/** A `/map` link takes the query of a `/spot` link, in which the point and the event are optional. */
export function parseMapParams(
  params: QueryParams,
  defaultEventId: EventId,
): { eventId: EventId; pin: Place | null } | { error: SpotLinkError } {
  const event = params.event ?? defaultEventId;
  if (params.lat === undefined && params.lon === undefined) {
    const eventId = parseEventId(event);
    return eventId ? { eventId, pin: null } : { error: { param: 'event', reason: 'unknownEvent' } };
  }
  const { link, error } = parseSpotLink({ ...params, event });
  return link ? { eventId: link.event, pin: resolveLinkedPlace(link) } : { error };
}
