import type { EventId } from '../../constants/eclipses';

export interface TimeZoneRow {
  countryCode: string | null;
  /** Minutes east of UTC during each event. */
  offsetsMin: Record<EventId, number>;
}

const TIME_ZONES = require('./timeZones.json') as Record<string, TimeZoneRow>;

export function isKnownTimeZone(timeZone: string): boolean {
  return Object.hasOwn(TIME_ZONES, timeZone);
}

export function getTimeZoneRow(timeZone: string): TimeZoneRow {
  const row = TIME_ZONES[timeZone];
  if (!row) throw new RangeError(`timeZone must be a bundled IANA name, received ${timeZone}`);
  return row;
}
