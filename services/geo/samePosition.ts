import { getDistanceKm, type Coordinates } from './sphere';

/** Covers the error of coordinates rounded to four decimals. */
export const SAME_POSITION_RADIUS_KM = 0.01;

export function isSamePosition(first: Coordinates, second: Coordinates): boolean {
  return getDistanceKm(first, second) <= SAME_POSITION_RADIUS_KM;
}
