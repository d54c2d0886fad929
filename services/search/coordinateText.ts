import type { Coordinates } from '../geo/sphere';
import { normalizeAngleText, readAngle, toSignedDegrees, type WrittenAngle } from './angleText';

export type CoordinateTextError =
  | 'incomplete'
  | 'ambiguousSeparator'
  | 'ambiguousDash'
  | 'conflictingSign'
  | 'sameAxis'
  | 'minutesRange';

type AnglePair = [first: WrittenAngle, second: WrittenAngle];

/** A separator, or the position before a sign or next to a hemisphere letter. */
const BOUNDARY_PATTERN = /[ ,;/&]+|(?=[+\-nsew])|(?<=[nsew])/g;

/** Lists every way to split `text` into two angles. */
function listAnglePairs(text: string): AnglePair[] {
  const pairs = new Map<string, AnglePair>();
  for (const { 0: separator, index } of text.matchAll(BOUNDARY_PATTERN)) {
    const secondText = text.slice(index + separator.length);
    const first = readAngle(text.slice(0, index));
    const second = readAngle(secondText);
    // In "36 N 5", the letter belongs to the first angle.
    const takesFirstSuffix = /^[nsew]/.test(secondText) && first?.hemisphere === null;
    if (first && second && !takesFirstSuffix) {
      pairs.set(JSON.stringify([first, second]), [first, second]);
    }
  }
  return [...pairs.values()];
}

/** "25,699 32,642" could be 25° and 699° 32.642′, but people write both angles alike. */
function preferSameNotation(pairs: AnglePair[]): AnglePair[] {
  const alikePairs = pairs.filter(([first, second]) => first.parts.length === second.parts.length);
  return alikePairs.length > 0 ? alikePairs : pairs;
}

function toCoordinates(pair: AnglePair): Coordinates | CoordinateTextError {
  const [first, second] = pair;
  if (pair.some(({ hasMinusSign, hemisphere }) => hasMinusSign && hemisphere)) {
    return 'conflictingSign';
  }
  if (pair.some(({ parts }) => parts.slice(1).some((part) => part >= 60))) return 'minutesRange';
  if (first.axis !== null && first.axis === second.axis) return 'sameAxis';
  const [lat, lon] = first.axis === 'lon' && second.axis === 'lat' ? [second, first] : pair;
  if (lat.axis === 'lon' || lon.axis === 'lat') return 'incomplete';
  return { lat: toSignedDegrees(lat), lon: toSignedDegrees(lon) };
}

/** True when `text` has a number and no words except compass points and axis labels. */
export function isCoordinateText(text: string): boolean {
  return /\d/.test(text) && !/[a-z]{2}/.test(normalizeAngleText(text).replace(/lat|lon/g, ''));
}

/** Reads a latitude and a longitude. The caller checks their ranges. */
export function readCoordinateText(rawText: string): Coordinates | CoordinateTextError {
  const text = normalizeAngleText(rawText).replace(/([\d°'"] ?[nsew]) - /, '$1 ');
  if (/[\d°'"] - \d/.test(text)) return 'ambiguousDash';
  if (/^[+-]?\d+,\d+$/.test(text)) return 'ambiguousSeparator';
  // "35° 42" and "35 42 N" are one angle, whereas "35 42" is a pair.
  if (/[°nsew]/.test(text) && readAngle(text)) return 'incomplete';
  const [pair, ...otherPairs] = preferSameNotation(listAnglePairs(text));
  if (!pair) return 'incomplete';
  return otherPairs.length > 0 ? 'ambiguousSeparator' : toCoordinates(pair);
}
