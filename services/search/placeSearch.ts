import type { Language } from '../../constants/languages';
import type { Coordinates } from '../geo/sphere';

export interface GeocodedPlace extends Coordinates {
  geonameId: number;
  name: string;
  /** First-level administrative division, such as a state. */
  region: string | null;
  countryCode: string | null;
  elevationM: number | null;
}

/** A geocoder for places that are not bundled. */
export interface PlaceSearch {
  /** Rejects with a RequestError. */
  search(query: string, language: Language, signal?: AbortSignal): Promise<GeocodedPlace[]>;
}
