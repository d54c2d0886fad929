import {
  MAX_ELEVATION_M,
  MAX_LATITUDE_DEG,
  MAX_LONGITUDE_DEG,
  MIN_ELEVATION_M,
} from '../../constants/limits';
import type { Coordinates } from '../geo/sphere';

export interface Observer extends Coordinates {
  elevationM: number;
}

function assertInRange(name: string, value: number, min: number, max: number): void {
  if (!Number.isFinite(value) || value < min || value > max) {
    throw new RangeError(`${name} must be a finite number in ${min}..${max}, received ${value}`);
  }
}

export function assertValidObserver({ lat, lon, elevationM }: Observer): void {
  assertInRange('lat', lat, -MAX_LATITUDE_DEG, MAX_LATITUDE_DEG);
  assertInRange('lon', lon, -MAX_LONGITUDE_DEG, MAX_LONGITUDE_DEG);
  assertInRange('elevationM', elevationM, MIN_ELEVATION_M, MAX_ELEVATION_M);
}
