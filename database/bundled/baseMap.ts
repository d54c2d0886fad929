import type { Bounds, Point } from './mapGeometry';

/** Tile coordinates are integers in 0..TILE_EXTENT. */
export const TILE_EXTENT = 4096;
/** A node's children form a square grid of this many columns, two zoom levels deeper. */
const GRID_SIZE = 4;

/** Encoded lines by layer. `sea` and `lakes` are rings, filled by the even-odd rule. */
export type EncodedTile = [sea: string, lakes: string, rivers: string, borders: string];

/** `children` is in row-major order and absent where no finer detail is bundled. */
export type TileNode = [tile: EncodedTile, children?: TileNode[]];

/** The square that a tile covers, in world units. */
export interface TileSquare {
  x: number;
  y: number;
  size: number;
}

export const WORLD_SQUARE: TileSquare = { x: 0, y: 0, size: 1 };

export interface CountryAnchor {
  countryCode: string;
  /** The centre and radius, in world units, of the largest circle inside the country. */
  point: Point;
  radius: number;
}

export interface BaseMapTable {
  /** The children of WORLD_SQUARE. */
  tiles: TileNode[];
  /** Ordered by descending radius. */
  countries: CountryAnchor[];
}

export function getSquareBounds({ x, y, size }: TileSquare): Bounds {
  return [x, y, x + size, y + size];
}

export function listChildSquares({ x, y, size }: TileSquare): TileSquare[] {
  const childSize = size / GRID_SIZE;
  return Array.from({ length: GRID_SIZE * GRID_SIZE }, (_, index) => ({
    x: x + (index % GRID_SIZE) * childSize,
    y: y + Math.floor(index / GRID_SIZE) * childSize,
    size: childSize,
  }));
}

/** Required on first use to keep it out of start-up. */
export function loadBaseMap(): BaseMapTable {
  return require('./baseMap.json') as BaseMapTable;
}
