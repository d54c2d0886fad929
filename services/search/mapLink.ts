import type { Coordinates } from '../geo/sphere';

const LINK_PATTERN = /\bgeo:|:\/\/|\bwww\.|\w\.[a-z]{2,}[/?]/i;

const NUMBER = String.raw`(-?\d+(?:\.\d+)?)`;
const PAIR = `${NUMBER}[,~][ +]*${NUMBER}`;

/** Each captures a latitude and a longitude. A marked point precedes the centre of the view. */
const COORDINATE_PATTERNS = [
  // Google Maps: the last place in the data segment is the selected one.
  `^.*!3d${NUMBER}!4d${NUMBER}`,
  `[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?${PAIR}`,
  // Google Maps: a search, or the last stop of a route.
  `^.*/${PAIR}(?:[/?]|$)`,
  // OpenStreetMap's marker and Umbraline's own links, with the parameters in either order.
  `^(?=.*[?&]m?lat=${NUMBER})(?=.*[?&](?:m?lon|lng)=${NUMBER})`,
  // Android writes "geo:0,0?q=name" for a search with no position.
  `geo: ?(?!0,0\\?)${PAIR}`,
  `(?:[?&](?:ll|center|cp)=|@)${PAIR}`,
  `#map=[\\d.]+/${NUMBER}/${NUMBER}`,
].map((source) => new RegExp(source, 'i'));

/** Yandex Maps uses the same parameter names with the longitude first. */
const UNSUPPORTED_LINK_PATTERN = /\byandex\./i;

/** Unlike `decodeURIComponent`, this accepts a truncated link. */
function decodeAsciiEscapes(text: string): string {
  return text.replace(/%[2-7][\da-f]/gi, decodeURIComponent);
}

export function containsLink(text: string): boolean {
  return LINK_PATTERN.test(text);
}

/** Reads the coordinates in a map link, without opening it. The caller checks their ranges. */
export function readMapLink(text: string): Coordinates | null {
  if (UNSUPPORTED_LINK_PATTERN.test(text)) return null;
  const decodedText = decodeAsciiEscapes(text);
  for (const pattern of COORDINATE_PATTERNS) {
    const match = pattern.exec(decodedText);
    if (match) return { lat: Number(match[1]), lon: Number(match[2]) };
  }
  return null;
}
