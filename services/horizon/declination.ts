import { magvar } from 'magvar';

import type { Coordinates } from '../geo/sphere';

/** The true bearing of magnetic north at sea level, from the World Magnetic Model 2025. */
export function getDeclinationDeg({ lat, lon }: Coordinates, timeMs: number): number {
  return magvar(lat, lon, 0, new Date(timeMs));
}
