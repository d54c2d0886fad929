import {
  getSquareBounds,
  listChildSquares,
  loadBaseMap,
  TILE_EXTENT,
  WORLD_SQUARE,
  type EncodedTile,
  type TileNode,
  type TileSquare,
} from '../../database/bundled/baseMap';
import { decodeLines, type Line } from '../../database/bundled/mapGeometry';
import { getScale, getWorldBounds, type Viewport } from './camera';
import { createShape, type Shape } from './pathData';
import { intersectsBounds, removeClipEdges } from './planar';

/** A tile that would be drawn this large is replaced by its children. */
const MAX_TILE_SIZE_PT = 1024;
const MAX_CACHED_TILE_COUNT = 128;

export type BaseLayer = 'sea' | 'coast' | 'lakes' | 'rivers' | 'borders';

type Tile = Record<BaseLayer, Shape[]>;

function decodeLayer(encodedLines: string, { x, y, size }: TileSquare): Line[] {
  const unit = size / TILE_EXTENT;
  const lines = decodeLines(encodedLines, 0);
  for (const line of lines) {
    for (const point of line) {
      point[0] = x + point[0] * unit;
      point[1] = y + point[1] * unit;
    }
  }
  return lines;
}

function decodeTile([sea, lakes, rivers, borders]: EncodedTile, square: TileSquare): Tile {
  const seaRings = decodeLayer(sea, square);
  const bounds = getSquareBounds(square);
  return {
    sea: seaRings.map(createShape),
    coast: seaRings.flatMap((ring) => removeClipEdges(ring, bounds, 0)).map(createShape),
    lakes: decodeLayer(lakes, square).map(createShape),
    rivers: decodeLayer(rivers, square).map(createShape),
    borders: decodeLayer(borders, square).map(createShape),
  };
}

const tileCache = new Map<EncodedTile, Tile>();

function getTile(encodedTile: EncodedTile, square: TileSquare): Tile {
  const tile = tileCache.get(encodedTile) ?? decodeTile(encodedTile, square);
  tileCache.set(encodedTile, tile);
  return tile;
}

/** Decodes the tiles in view, at the finest bundled level that the zoom needs. */
export function listVisibleTiles(viewport: Viewport): Tile[] {
  const viewBounds = getWorldBounds(viewport);
  const scale = getScale(viewport.camera.zoom);

  function collectTiles(nodes: TileNode[], parentSquare: TileSquare): Tile[] {
    return listChildSquares(parentSquare).flatMap((square, index) => {
      if (!intersectsBounds(getSquareBounds(square), viewBounds)) return [];
      const [encodedTile, children] = nodes[index]!;
      return children && square.size * scale >= MAX_TILE_SIZE_PT
        ? collectTiles(children, square)
        : [getTile(encodedTile, square)];
    });
  }

  if (tileCache.size > MAX_CACHED_TILE_COUNT) tileCache.clear();
  return collectTiles(loadBaseMap().tiles, WORLD_SQUARE);
}
