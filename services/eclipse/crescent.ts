import type { SkyGeometry } from './skyGeometry';

const FULL_DISK_PATH = 'M1 0A1 1 0 1 1 -1 0A1 1 0 1 1 1 0Z';

/** SVG path of the uncovered part of a Sun of radius 1 at the origin. Empty during totality. */
export function getVisibleSunPath({
  moonX,
  moonY,
  moonRadius,
}: Pick<SkyGeometry, 'moonX' | 'moonY' | 'moonRadius'>): string {
  const separation = Math.hypot(moonX, moonY);
  if (separation >= 1 + moonRadius) return FULL_DISK_PATH;
  if (separation <= moonRadius - 1) return '';

  const chordDistance = (separation ** 2 + 1 - moonRadius ** 2) / (2 * separation);
  const halfAngle = Math.acos(chordDistance);
  const moonAngle = Math.atan2(moonY, moonX);
  const [firstCusp, secondCusp] = [moonAngle + halfAngle, moonAngle - halfAngle].map(
    (angle) => `${Math.cos(angle).toFixed(5)} ${Math.sin(angle).toFixed(5)}`,
  );
  const radius = moonRadius.toFixed(5);
  const sunLimb = `A1 1 0 ${chordDistance > 0 ? 1 : 0} 1 ${secondCusp}`;
  const moonLimb = `A${radius} ${radius} 0 ${chordDistance > separation ? 1 : 0} 0 ${firstCusp}`;
  return `M${firstCusp}${sunLimb}${moonLimb}Z`;
}
