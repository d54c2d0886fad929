import { RAD_PER_DEG } from '../../constants/units';

/** The formula diverges further below the horizon, so refraction is held constant there. */
const MIN_ALTITUDE_DEG = -1;

/** Adds standard atmospheric refraction to a geometric altitude, by Sæmundsson's formula. */
export function getApparentAltitudeDeg(geometricAltitudeDeg: number): number {
  const altitudeDeg = Math.max(geometricAltitudeDeg, MIN_ALTITUDE_DEG);
  const refractionArcmin =
    1.02 / Math.tan((altitudeDeg + 10.3 / (altitudeDeg + 5.11)) * RAD_PER_DEG);
  return geometricAltitudeDeg + refractionArcmin / 60;
}
