import { APP_SCHEME } from '../../constants/app';
import type { EventId } from '../../constants/eclipses';
import { COORDINATE_DECIMALS } from '../../constants/limits';
import type { Place } from '../../database/place';

const LINK_PREFIX = `${APP_SCHEME}://`;

export function formatCoordinate(degrees: number): string {
  return String(Number(degrees.toFixed(COORDINATE_DECIMALS)));
}

/** The query of the `/spot` link that resolves back to `place`. */
export function createSpotParams(eventId: EventId, place: Place): Record<string, string> {
  const { label } = place;
  const required = {
    lat: formatCoordinate(place.lat),
    lon: formatCoordinate(place.lon),
    event: eventId,
  };
  if (label.kind === 'town') return { ...required, name: label.names.en };

  const elevation = String(Math.round(place.elevationM));
  return label.kind === 'text'
    ? { ...required, name: label.text, elevation }
    : { ...required, elevation };
}

export function createSpotLink(eventId: EventId, place: Place): string {
  return `${LINK_PREFIX}spot?${new URLSearchParams(createSpotParams(eventId, place)).toString()}`;
}

/** Turns a link with the app's scheme into a route path with its query untouched. */
export function getRoutePath(url: string): string {
  return url.replace(new RegExp(`^${LINK_PREFIX}/*`, 'i'), '/');
}
