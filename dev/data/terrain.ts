/** Casts rays over a 30″ grid of land heights (SRTM30 and GTOPO30, without the sea floor). */
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { EARTH_MEAN_RADIUS_KM, M_PER_KM, RAD_PER_DEG } from '../../constants/units';
import type { Observer } from '../../services/eclipse';
import { getDestination, type Coordinates } from '../../services/geo/sphere';
import { interpolateBilinear } from './interpolateBilinear';

const GRID = { northLat: 67, westLon: -26, cellsPerDeg: 120, columnCount: 9840, rowCount: 7080 };
const NO_DATA = -32768;

const EYE_HEIGHT_M = 2;
/** Nearer than one cell, the grid describes the observer's own ground. */
const MIN_RAY_DISTANCE_KM = 1;
const MAX_RAY_DISTANCE_KM = 150;
const RAY_STEP_KM = 0.5;
/** Standard terrestrial refraction bends a ray by this fraction of the Earth's curvature. */
const REFRACTION_COEFFICIENT = 0.13;
const EFFECTIVE_EARTH_RADIUS_KM = EARTH_MEAN_RADIUS_KM / (1 - REFRACTION_COEFFICIENT);

/** The sea is open when it is unbroken between these distances. */
const MAX_SHORE_DISTANCE_KM = 3;
const MIN_OPEN_SEA_DISTANCE_KM = 50;

/** Returns the land height in metres: 0 at sea, NaN where there is no data. */
export type Terrain = (point: Coordinates) => number;

/** `terrainPath` is gzipped little-endian int16, in rows from north to south. */
export function readTerrain(terrainPath: string): Terrain {
  const cells = gunzipSync(readFileSync(terrainPath));
  const expectedByteCount = GRID.columnCount * GRID.rowCount * Int16Array.BYTES_PER_ELEMENT;
  if (cells.length !== expectedByteCount) {
    throw new Error(
      `--terrain must inflate to ${expectedByteCount} bytes, received ${cells.length}`,
    );
  }

  function getCellHeightM(row: number, column: number): number {
    if (row < 0 || row >= GRID.rowCount || column < 0 || column >= GRID.columnCount) return NaN;
    const heightM = cells.readInt16LE(
      (row * GRID.columnCount + column) * Int16Array.BYTES_PER_ELEMENT,
    );
    return heightM === NO_DATA ? NaN : heightM;
  }

  return ({ lat, lon }) =>
    interpolateBilinear(
      (GRID.northLat - lat) * GRID.cellsPerDeg - 0.5,
      (lon - GRID.westLon) * GRID.cellsPerDeg - 0.5,
      getCellHeightM,
    );
}

function sampleRay(
  terrain: Terrain,
  origin: Coordinates,
  azimuthDeg: number,
  fromKm: number,
  toKm: number,
) {
  return Array.from({ length: (toKm - fromKm) / RAY_STEP_KM + 1 }, (_, index) => {
    const distanceKm = fromKm + index * RAY_STEP_KM;
    return { distanceKm, heightM: terrain(getDestination(origin, azimuthDeg, distanceKm)) };
  });
}

/** The highest apparent altitude of land or sea along `azimuthDeg`, ignoring cells with no data. */
export function getSkylineAngleDeg(
  terrain: Terrain,
  observer: Observer,
  azimuthDeg: number,
): number {
  // The grid stores land below sea level as 0, so an observer there is raised to match.
  const eyeM = Math.max(observer.elevationM, 0) + EYE_HEIGHT_M;
  const slopes = sampleRay(terrain, observer, azimuthDeg, MIN_RAY_DISTANCE_KM, MAX_RAY_DISTANCE_KM)
    .filter(({ heightM }) => !Number.isNaN(heightM))
    .map(({ distanceKm, heightM }) => {
      const curvatureDropKm = distanceKm ** 2 / (2 * EFFECTIVE_EARTH_RADIUS_KM);
      return ((heightM - eyeM) / M_PER_KM - curvatureDropKm) / distanceKm;
    });
  return Math.atan(Math.max(...slopes)) / RAD_PER_DEG;
}

export function isOpenSea(terrain: Terrain, origin: Coordinates, azimuthDeg: number): boolean {
  return sampleRay(
    terrain,
    origin,
    azimuthDeg,
    MAX_SHORE_DISTANCE_KM,
    MIN_OPEN_SEA_DISTANCE_KM,
  ).every(({ heightM }) => heightM === 0);
}
