import { clamp } from '../math/clamp';
import { getAxisDistance, type ShadowState } from './shadow';

/** The Sun's apparent radius in fundamental-plane units: (L1 + L2) / 2. */
export function getSunRadius(state: ShadowState): number {
  return (state.penumbraRadius - state.umbraRadius) / 2;
}

export function getMoonToSunRatio(state: ShadowState): number {
  return (state.penumbraRadius + state.umbraRadius) / (2 * getSunRadius(state));
}

/** (L1 − m) / (L1 + L2), or 0 when the disks do not overlap. */
export function getMagnitude(state: ShadowState): number {
  return Math.max(0, (state.penumbraRadius - getAxisDistance(state)) / (2 * getSunRadius(state)));
}

/** Area of the segment of a circle that its common chord with another circle cuts off. */
function getSegmentArea(radius: number, otherRadius: number, separation: number): number {
  const cosine =
    (separation * separation + radius * radius - otherRadius * otherRadius) /
    (2 * separation * radius);
  const angle = 2 * Math.acos(clamp(cosine, -1, 1));
  return (radius * radius * (angle - Math.sin(angle))) / 2;
}

/** The covered fraction of the Sun's area, 0..1. */
export function getObscuration(state: ShadowState): number {
  const moonRadius = getMoonToSunRatio(state);
  const separation = getAxisDistance(state) / getSunRadius(state);
  if (separation >= 1 + moonRadius) return 0;
  if (separation <= Math.abs(moonRadius - 1)) return Math.min(1, moonRadius * moonRadius);
  const overlapArea =
    getSegmentArea(1, moonRadius, separation) + getSegmentArea(moonRadius, 1, separation);
  return Math.min(1, overlapArea / Math.PI);
}
