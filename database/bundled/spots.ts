import type { EventId } from '../../constants/eclipses';

/** The results that depend on rating every town in one event's path. */
export interface EventSpots {
  /** The longest totality anywhere on Earth, at sea level. */
  longestDurationS: number;
  /** The highest unrounded quality among the towns of each country, by country code. */
  topScoreByCountry: Record<string, number>;
  /** Town rows of the shortlist. */
  shortlist: number[];
  /** Town rows that can be offered as the nearest totality. */
  destinations: number[];
}

export interface SpotTable {
  /** Identifies the town table whose rows this table follows. */
  townFingerprint: string;
  events: Record<EventId, EventSpots>;
}

/** Required on first use to keep it out of start-up. */
export function loadSpotTable(): SpotTable {
  return require('./spots.json') as SpotTable;
}
