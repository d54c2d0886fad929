/** Simplifies the zone boundaries of geo-tz (OpenStreetMap, ODbL), keeping its quadtree. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { LatLngTuple } from '@googlemaps/polyline-codec';
import { decode } from 'geobuf';
import type { FeatureCollection, MultiPolygon, Polygon, Position } from 'geojson';
import Pbf from 'pbf';

import type { Point } from '../../../database/bundled/mapGeometry';
import { getTimeZoneRow } from '../../../database/bundled/timeZones';
import {
  encodeZoneTile,
  type ZoneNode,
  type ZoneShapeTable,
} from '../../../database/bundled/zoneShapes';
import { simplifyLine } from '../map/simplifyLine';
import { getMaxObscuration } from '../maxObscuration';
import { writeBundledTable } from '../step';

const SOURCE_PREFIX = join(__dirname, '../../../node_modules/geo-tz/data/timezones.geojson');

/** By the tile's deepest visible eclipse. A boundary that changes the clock gets more detail. */
const TOLERANCE_TIERS = [
  { minObscuration: 0.95, offsetChangeDeg: 0.0001, sameOffsetDeg: 0.002 },
  { minObscuration: 0.4, offsetChangeDeg: 0.001, sameOffsetDeg: 0.008 },
  { minObscuration: 0.001, offsetChangeDeg: 0.004, sameOffsetDeg: 0.02 },
  { minObscuration: 0, offsetChangeDeg: 0.04, sameOffsetDeg: 0.08 },
];

type SourceBranch = { [Quadrant in 'a' | 'b' | 'c' | 'd']?: SourceNode };
type SourceNode = number[] | { pos: number; len: number } | SourceBranch;

interface Source {
  timezones: string[];
  lookup: SourceNode;
  tiles: Buffer;
}

interface SourceShape {
  timeZone: string;
  rings: Position[][];
}

function decodeTile(bytes: Buffer): SourceShape[] {
  const tile = decode(new Pbf(bytes)) as FeatureCollection<
    Polygon | MultiPolygon,
    { tzid: string }
  >;
  return tile.features.map(({ geometry, properties }) => ({
    timeZone: properties.tzid,
    rings: geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat(),
  }));
}

function getToleranceDeg(shapes: SourceShape[]): number {
  const [lon = 0, lat = 0] = shapes[0]!.rings[0]![0]!;
  const obscuration = getMaxObscuration({ lat, lon, elevationM: 0 });
  const tier = TOLERANCE_TIERS.find(({ minObscuration }) => obscuration >= minObscuration)!;
  const offsets = shapes.map(({ timeZone }) => JSON.stringify(getTimeZoneRow(timeZone).offsetsMin));
  return new Set(offsets).size > 1 ? tier.offsetChangeDeg : tier.sameOffsetDeg;
}

function simplifyRing(ring: Position[], toleranceDeg: number): LatLngTuple[] {
  const line = ring.map(([lon = 0, lat = 0]): Point => [lon, lat]);
  return simplifyLine(line, toleranceDeg).map(([lon, lat]) => [lat, lon]);
}

function convertTile(source: Source, shapes: SourceShape[]): ZoneNode {
  if (shapes.length === 1) return source.timezones.indexOf(shapes[0]!.timeZone);
  const toleranceDeg = getToleranceDeg(shapes);
  return encodeZoneTile(
    shapes.map(({ timeZone, rings }) => ({
      zoneIndex: source.timezones.indexOf(timeZone),
      rings: rings.map((ring) => simplifyRing(ring, toleranceDeg)),
    })),
  );
}

function convertNode(source: Source, node: SourceNode | undefined): ZoneNode {
  if (!node) return null;
  if (Array.isArray(node)) return node[0] ?? null;
  if ('pos' in node) {
    return convertTile(source, decodeTile(source.tiles.subarray(node.pos, node.pos + node.len)));
  }
  const children = [node.c, node.d, node.b, node.a].map((child) => convertNode(source, child));
  const [firstChild = null] = children;
  return children.every((child) => child === firstChild) ? firstChild : children;
}

export function runStep(): void {
  const index = JSON.parse(readFileSync(`${SOURCE_PREFIX}.index.json`, 'utf8')) as Omit<
    Source,
    'tiles'
  >;
  const source = { ...index, tiles: readFileSync(`${SOURCE_PREFIX}.geo.dat`) };
  const table: ZoneShapeTable = {
    zones: source.timezones,
    root: convertNode(source, source.lookup),
  };
  writeBundledTable('zoneShapes.json', table);
}
