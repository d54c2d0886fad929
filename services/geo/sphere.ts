import { EARTH_MEAN_RADIUS_KM, RAD_PER_DEG } from '../../constants/units';

/** WGS84 degrees, north and east positive. */
export interface Coordinates {
  lat: number;
  lon: number;
}

/** Wraps an angle to 0 ≤ angle < 360. */
export function normalizeBearing(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** Wraps an angle to −180 ≤ angle < 180. */
export function normalizeSignedAngle(angleDeg: number): number {
  return normalizeBearing(angleDeg + 180) - 180;
}

/** Great-circle distance by the haversine formula. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const sinHalfLat = Math.sin(((to.lat - from.lat) * RAD_PER_DEG) / 2);
  const sinHalfLon = Math.sin(((to.lon - from.lon) * RAD_PER_DEG) / 2);
  const haversine =
    sinHalfLat * sinHalfLat +
    Math.cos(from.lat * RAD_PER_DEG) * Math.cos(to.lat * RAD_PER_DEG) * sinHalfLon * sinHalfLon;
  return 2 * EARTH_MEAN_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Initial great-circle bearing, clockwise from true north. */
export function getBearingDeg(from: Coordinates, to: Coordinates): number {
  const fromLat = from.lat * RAD_PER_DEG;
  const toLat = to.lat * RAD_PER_DEG;
  const deltaLon = (to.lon - from.lon) * RAD_PER_DEG;
  const east = Math.sin(deltaLon) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(deltaLon);
  return normalizeBearing(Math.atan2(east, north) / RAD_PER_DEG);
}

/** The point `distanceKm` from `origin` along the great circle with initial `bearingDeg`. */
export function getDestination(
  origin: Coordinates,
  bearingDeg: number,
  distanceKm: number,
): Coordinates {
  const arc = distanceKm / EARTH_MEAN_RADIUS_KM;
  const bearing = bearingDeg * RAD_PER_DEG;
  const sinOriginLat = Math.sin(origin.lat * RAD_PER_DEG);
  const cosOriginLat = Math.cos(origin.lat * RAD_PER_DEG);
  const north = Math.sin(arc) * Math.cos(bearing);
  const x = cosOriginLat * Math.cos(arc) - sinOriginLat * north;
  const y = Math.sin(arc) * Math.sin(bearing);
  const z = sinOriginLat * Math.cos(arc) + cosOriginLat * north;
  return {
    lat: Math.atan2(z, Math.hypot(x, y)) / RAD_PER_DEG,
    lon: normalizeSignedAngle(origin.lon + Math.atan2(y, x) / RAD_PER_DEG),
  };
}
