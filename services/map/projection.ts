/**
 * Web Mercator up to POLAR_LAT_DEG. Beyond it parallels are evenly spaced, so that the poles lie
 * at a finite distance and a path that passes one stays in one piece.
 */
import { KM_PER_DEG, RAD_PER_DEG } from '../../constants/units';
import type { Bounds, Point } from '../../database/bundled/mapGeometry';
import type { Coordinates } from '../geo/sphere';
import { clamp } from '../math/clamp';

const POLAR_LAT_DEG = 80;
const POLAR_NORTHING = Math.atanh(Math.sin(POLAR_LAT_DEG * RAD_PER_DEG));
const POLAR_NORTHING_PER_DEG = RAD_PER_DEG / Math.cos(POLAR_LAT_DEG * RAD_PER_DEG);

/** Returns world units: x runs 0..1 eastwards from 180° W, y southwards with the equator at 0.5. */
export function projectCoordinates({ lat, lon }: Coordinates): Point {
  const absoluteLat = Math.abs(lat);
  const northing =
    absoluteLat <= POLAR_LAT_DEG
      ? Math.atanh(Math.sin(absoluteLat * RAD_PER_DEG))
      : POLAR_NORTHING + (absoluteLat - POLAR_LAT_DEG) * POLAR_NORTHING_PER_DEG;
  return [lon / 360 + 0.5, 0.5 - (Math.sign(lat) * northing) / (2 * Math.PI)];
}

/** A point outside the world gives the nearest valid coordinates. */
export function unprojectPoint([x, y]: Point): Coordinates {
  const northing = Math.abs(0.5 - y) * 2 * Math.PI;
  const absoluteLat =
    northing <= POLAR_NORTHING
      ? Math.asin(Math.tanh(northing)) / RAD_PER_DEG
      : POLAR_LAT_DEG + (northing - POLAR_NORTHING) / POLAR_NORTHING_PER_DEG;
  return {
    lat: Math.sign(0.5 - y) * Math.min(90, absoluteLat),
    lon: clamp((x - 0.5) * 360, -180, 180),
  };
}

export const WORLD_BOUNDS: Bounds = [
  ...projectCoordinates({ lat: 90, lon: -180 }),
  ...projectCoordinates({ lat: -90, lon: 180 }),
];

/** The east-west ground distance that one world unit spans at `point`. */
export function getKmPerWorldUnit(point: Point): number {
  return 360 * KM_PER_DEG * Math.cos(unprojectPoint(point).lat * RAD_PER_DEG);
}
