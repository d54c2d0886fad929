import { AT_HORIZON_ALTITUDE_DEG } from '../../constants/eclipses';
import { MS_PER_SECOND } from '../../constants/units';
import { getSkyGeometry, isSunUpAt, type Observer, type VisibleCircumstances } from '../eclipse';

const DIAMOND_RING_MS = 15 * MS_PER_SECOND;
const CRESCENT_OBSCURATION = 0.5;
const THIN_CRESCENT_OBSCURATION = 0.9;

/** What there is to see at one moment. */
export type Stage =
  | 'wholeSun'
  | 'advancing'
  | 'crescent'
  | 'thinCrescent'
  | 'diamondRing'
  | 'totality'
  | 'receding'
  | 'atHorizon'
  | 'belowHorizon';

export function getStage(
  observer: Observer,
  circumstances: VisibleCircumstances,
  timeMs: number,
): Stage {
  const { eventId, c1, c2, max, c3, c4 } = circumstances;
  if (timeMs < c1 || timeMs > c4) return 'wholeSun';
  if (!isSunUpAt(circumstances, timeMs)) return 'belowHorizon';
  if (c2 !== null && c2 - DIAMOND_RING_MS <= timeMs && timeMs <= c3 + DIAMOND_RING_MS) {
    return c2 < timeMs && timeMs < c3 ? 'totality' : 'diamondRing';
  }
  const { obscuration, sunAltDeg } = getSkyGeometry(eventId, observer, timeMs);
  if (sunAltDeg < AT_HORIZON_ALTITUDE_DEG) return 'atHorizon';
  if (obscuration >= THIN_CRESCENT_OBSCURATION) return 'thinCrescent';
  if (obscuration >= CRESCENT_OBSCURATION) return 'crescent';
  return timeMs <= max ? 'advancing' : 'receding';
}
