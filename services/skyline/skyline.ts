import { readSkylineRecord, type SkylineRecord } from '../../database/bundled/skylines';
import { memoizeByIdentity } from '../cache/memoizeByIdentity';
import type { Observation } from '../places/observation';
import { findTownAt } from '../places/townAt';
import { getApparentAltitudeDeg } from './refraction';

/** Within this angle of the skyline, the terrain data cannot tell whether the Sun is visible. */
export const MARGINAL_CLEARANCE_DEG = 1;

export interface Skyline extends SkylineRecord {
  /** The skyline's altitude at the Sun's azimuth at maximum. */
  angleDeg: number;
  /** The refracted Sun's height above the skyline at maximum. Negative when it is behind it. */
  clearanceDeg: number;
  /** `above` describes the terrain data alone, which has no buildings, trees or nearby slopes. */
  verdict: 'above' | 'marginal' | 'hidden';
}

function classifyClearance(clearanceDeg: number): Skyline['verdict'] {
  if (Math.abs(clearanceDeg) <= MARGINAL_CLEARANCE_DEG) return 'marginal';
  return clearanceDeg > 0 ? 'above' : 'hidden';
}

/**
 * Null unless the place is a town in the event's path. A skyline changes within a few hundred
 * metres, so a point never takes that of a nearby town.
 */
export const getSkyline = memoizeByIdentity(
  ({ eventId, place, circumstances }: Observation): Skyline | null => {
    const town = findTownAt(place);
    const record = town && readSkylineRecord(eventId, town);
    if (!record) return null;
    const angleDeg = record.anglesDeg[(record.anglesDeg.length - 1) / 2]!;
    const clearanceDeg = getApparentAltitudeDeg(circumstances.sunAltMaxDeg) - angleDeg;
    return { ...record, angleDeg, clearanceDeg, verdict: classifyClearance(clearanceDeg) };
  },
);
