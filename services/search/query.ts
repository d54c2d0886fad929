import { MAX_LATITUDE_DEG, MAX_LONGITUDE_DEG } from '../../constants/limits';
import { MAX_NAME_QUERY_LENGTH, MAX_QUERY_LENGTH } from '../../constants/search';
import type { Coordinates } from '../geo/sphere';
import { isCoordinateText, readCoordinateText, type CoordinateTextError } from './coordinateText';
import { containsLink, readMapLink } from './mapLink';

/** The geocoder matches prefixes from three characters on. */
const MIN_GEOCODER_QUERY_LENGTH = 3;

export type QueryError =
  CoordinateTextError | 'tooLong' | 'linkWithoutCoordinates' | 'latitudeRange' | 'longitudeRange';

export type Query =
  | { kind: 'empty' }
  | { kind: 'name'; text: string }
  | { kind: 'coordinates'; coordinates: Coordinates }
  | { kind: 'invalid'; error: QueryError };

function createInvalidQuery(error: QueryError): Query {
  return { kind: 'invalid', error };
}

function createCoordinateQuery(result: Coordinates | QueryError): Query {
  if (typeof result === 'string') return createInvalidQuery(result);
  if (Math.abs(result.lat) > MAX_LATITUDE_DEG) return createInvalidQuery('latitudeRange');
  if (Math.abs(result.lon) > MAX_LONGITUDE_DEG) return createInvalidQuery('longitudeRange');
  return { kind: 'coordinates', coordinates: result };
}

/** Classifies the text of the search field. */
export function parseQuery(rawText: string): Query {
  if (rawText.length > MAX_QUERY_LENGTH) return createInvalidQuery('tooLong');
  const text = rawText.trim().replace(/\s+/g, ' ');
  if (text === '') return { kind: 'empty' };
  if (containsLink(text))
    return createCoordinateQuery(readMapLink(text) ?? 'linkWithoutCoordinates');
  if (text.length > MAX_NAME_QUERY_LENGTH) return createInvalidQuery('tooLong');
  if (isCoordinateText(text)) return createCoordinateQuery(readCoordinateText(text));
  return { kind: 'name', text };
}

/** Splits "Tarifa (Cádiz), Spain" into the name and its qualifiers. */
export function splitNameQuery(text: string): string[] {
  return text.split(/[,()]/).map((part) => part.trim());
}

/** Returns the name to send to the geocoder, or null if `text` could hold a position or a link. */
export function getGeocoderQuery(text: string): string | null {
  if (containsLink(text) || /[\d:@]|\/\//.test(text)) return null;
  const [name = ''] = splitNameQuery(text);
  return name.length >= MIN_GEOCODER_QUERY_LENGTH ? name : null;
}
