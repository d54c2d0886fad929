/** Cuts the base map into tiles whose detail grows with the eclipse that their towns get. */
import {
  getSquareBounds,
  listChildSquares,
  WORLD_SQUARE,
  type BaseMapTable,
  type TileNode,
  type TileSquare,
} from '../../../database/bundled/baseMap';
import type { Bounds } from '../../../database/bundled/mapGeometry';
import { getBoundsAround, intersectsBounds } from '../../../services/map/planar';
import { projectCoordinates } from '../../../services/map/projection';
import { readCountries, readInlandWater, readSeaRings } from '../map/sources';
import { clipLayers, clipLines, encodeTile, type TileLayers } from '../map/tileLayers';
import { readZoneBorders } from '../map/zoneBorders';
import { getMaxObscuration } from '../maxObscuration';
import { writeBundledTable } from '../step';
import { listTowns } from '../townRows';

/** The half-size, in world units, of the area that a town raises the detail of: about 50 km. */
const TOWN_DETAIL_RADIUS = 0.0015;

/**
 * The levels at zoom 2, 4, 6 and 8. A tile has children from `minObscurationToSplit`. Tolerances
 * are in tile coordinates, of which a screen point spans 4 to 16 within the level's zoom range.
 */
const LEVELS = [
  { minObscurationToSplit: 0, nearTolerance: 6, farTolerance: 8 },
  { minObscurationToSplit: 0.3, nearTolerance: 4, farTolerance: 12 },
  { minObscurationToSplit: 0.97, nearTolerance: 4, farTolerance: 10 },
  { minObscurationToSplit: Infinity, nearTolerance: 1.5, farTolerance: 12 },
];
const NEAR_PATH_OBSCURATION = 0.9;

interface TownArea {
  bounds: Bounds;
  obscuration: number;
}

interface TileSource {
  layers: TileLayers;
  zoneBorders: TileLayers['borders'];
  towns: TownArea[];
}

function listTownAreas(): TownArea[] {
  return listTowns().map((town) => ({
    bounds: getBoundsAround(projectCoordinates(town), TOWN_DETAIL_RADIUS),
    obscuration: getMaxObscuration(town),
  }));
}

function buildNode(parent: TileSource, square: TileSquare, levelIndex: number): TileNode {
  const bounds = getSquareBounds(square);
  const source: TileSource = {
    layers: clipLayers(parent.layers, bounds),
    zoneBorders: clipLines(parent.zoneBorders, bounds),
    towns: parent.towns.filter((town) => intersectsBounds(town.bounds, bounds)),
  };
  const { minObscurationToSplit, nearTolerance, farTolerance } = LEVELS[levelIndex]!;
  const obscuration = source.towns.reduce((max, town) => Math.max(max, town.obscuration), -1);
  const isFinestLevel = levelIndex === LEVELS.length - 1;
  const tile = encodeTile(
    isFinestLevel ? { ...source.layers, borders: source.zoneBorders } : source.layers,
    square,
    obscuration >= NEAR_PATH_OBSCURATION ? nearTolerance : farTolerance,
  );
  if (obscuration < minObscurationToSplit) return [tile];
  return [tile, listChildSquares(square).map((child) => buildNode(source, child, levelIndex + 1))];
}

export function runStep(): void {
  const { borders, anchors } = readCountries();
  const source: TileSource = {
    layers: {
      sea: readSeaRings(),
      lakes: readInlandWater('lakes'),
      rivers: readInlandWater('rivers'),
      borders,
    },
    zoneBorders: readZoneBorders(),
    towns: listTownAreas(),
  };
  const table: BaseMapTable = {
    tiles: listChildSquares(WORLD_SQUARE).map((square) => buildNode(source, square, 0)),
    countries: anchors,
  };
  writeBundledTable('baseMap.json', table);
}
