import type { EventId } from '../../constants/eclipses';
import { packIntegers, unpackIntegers } from './packedIntegers';
import type { Town } from './towns';

const MIN_ANGLE_DEG = -2;
const ANGLE_RESOLUTION_DEG = 0.25;

export interface SkylineRecord {
  isOverOpenSea: boolean;
  /** The azimuth between neighbouring `anglesDeg`, in whole degrees. */
  stepDeg: number;
  /** Skyline altitudes from left to right. The middle one is at the Sun's azimuth at maximum. */
  anglesDeg: number[];
}

export interface SkylineTable {
  /** Identifies the town table whose rows this table follows. */
  townFingerprint: string;
  /** Packed records by town row, for the towns in or at the edge of each event's path. */
  events: Partial<Record<EventId, Record<number, string>>>;
}

/** Required on first use to keep it out of start-up. */
export function loadSkylineTable(): SkylineTable {
  return require('./skylines.json') as SkylineTable;
}

export function packSkylineRecord({ isOverOpenSea, stepDeg, anglesDeg }: SkylineRecord): string {
  const levels = anglesDeg.map((angleDeg) =>
    Math.round((angleDeg - MIN_ANGLE_DEG) / ANGLE_RESOLUTION_DEG),
  );
  return packIntegers([Number(isOverOpenSea), stepDeg, ...levels]);
}

export function readSkylineRecord(eventId: EventId, town: Town): SkylineRecord | null {
  const packed = loadSkylineTable().events[eventId]?.[town.index];
  if (packed === undefined) return null;
  const [seaFlag, stepDeg, ...levels] = unpackIntegers(packed);
  return {
    isOverOpenSea: seaFlag === 1,
    stepDeg: stepDeg!,
    anglesDeg: levels.map((level) => MIN_ANGLE_DEG + level * ANGLE_RESOLUTION_DEG),
  };
}
