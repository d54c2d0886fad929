import type { Formatter } from '../i18n/formatter';
import type { Observation } from '../places/observation';
import { getSkyline, type Skyline } from './skyline';

const HIGH_CLEARANCE_DEG = 25;
const MIN_HILL_ANGLE_DEG = 1;
/** Below this separation, whole degrees could show the Sun and the skyline as equal. */
const DECIMAL_SEPARATION_DEG = 2;

function getLabelKind({ verdict, isOverOpenSea, clearanceDeg, angleDeg }: Skyline) {
  if (verdict !== 'above') return verdict;
  if (isOverOpenSea) return 'openSea';
  if (clearanceDeg >= HIGH_CLEARANCE_DEG) return 'highSun';
  return angleDeg >= MIN_HILL_ANGLE_DEG ? 'hills' : 'lowLand';
}

/** The Horizon Label, without a final full stop. Null when the place has no terrain data. */
export function formatHorizonLabel(
  { t, formatDegrees, formatDirection }: Formatter,
  observation: Observation,
): string | null {
  const skyline = getSkyline(observation);
  if (!skyline) return null;
  const { sunAltMaxDeg, sunAzMaxDeg } = observation.circumstances;
  const decimals = Math.abs(skyline.clearanceDeg) < DECIMAL_SEPARATION_DEG ? 1 : 0;
  return t(`skyline.label.${getLabelKind(skyline)}`, {
    direction: formatDirection(sunAzMaxDeg),
    skyline: formatDegrees(skyline.angleDeg, decimals),
    altitude: formatDegrees(sunAltMaxDeg, decimals),
  });
}
