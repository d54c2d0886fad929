import { KM_PER_DEG, RAD_PER_DEG } from '../../constants/units';
import {
  COORDINATE_SCALE,
  getCellId,
  getTown,
  loadTownTable,
  type Town,
} from '../../database/bundled/towns';
import { getDistanceKm, type Coordinates } from '../geo/sphere';

const INITIAL_SEARCH_RADIUS_KM = 8;
const SEARCH_RADIUS_GROWTH = 3;

interface NearbyTown {
  town: Town;
  distanceKm: number;
}

/** Lists the towns within `radiusKm` of `center`, nearest first. */
export function findTownsWithin(center: Coordinates, radiusKm: number): NearbyTown[] {
  const { cells, lats, lons } = loadTownTable();
  const latSpan = radiusKm / KM_PER_DEG;
  const polewardLat = Math.min(90, Math.abs(center.lat) + latSpan);
  const lonSpan = Math.min(180, latSpan / Math.cos(polewardLat * RAD_PER_DEG));
  const westLon = Math.floor(center.lon - lonSpan);
  const eastLon = Math.min(center.lon + lonSpan, westLon + 359);

  const matches: NearbyTown[] = [];
  for (let cellLat = Math.floor(center.lat - latSpan); cellLat <= center.lat + latSpan; cellLat++) {
    for (let cellLon = westLon; cellLon <= eastLon; cellLon++) {
      for (const index of cells[getCellId(cellLat, cellLon)] ?? []) {
        const lat = lats[index]! / COORDINATE_SCALE;
        if (Math.abs(lat - center.lat) > latSpan) continue;
        const distanceKm = getDistanceKm(center, { lat, lon: lons[index]! / COORDINATE_SCALE });
        if (distanceKm <= radiusKm) matches.push({ town: getTown(index), distanceKm });
      }
    }
  }
  return matches.sort((first, second) => first.distanceKm - second.distanceKm);
}

export function findNearestTown(
  center: Coordinates,
  maxDistanceKm: number,
  isMatch: (town: Town) => boolean = () => true,
): NearbyTown | null {
  for (let radiusKm = INITIAL_SEARCH_RADIUS_KM; ; radiusKm *= SEARCH_RADIUS_GROWTH) {
    const candidates = findTownsWithin(center, Math.min(radiusKm, maxDistanceKm));
    const nearest = candidates.find(({ town }) => isMatch(town));
    if (nearest || radiusKm >= maxDistanceKm) return nearest ?? null;
  }
}
