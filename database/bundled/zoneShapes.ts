import { decode, encode, type LatLngTuple } from '@googlemaps/polyline-codec';

const RING_DECIMALS = 4;

/** One zone's part of a tile, filled by the even-odd rule. */
export interface ZoneShape {
  zoneIndex: number;
  rings: LatLngTuple[][];
}

/**
 * A quadtree node: a zone index, null on the high seas, an encoded tile that a boundary crosses,
 * or four children in the order south-west, south-east, north-west, north-east.
 */
export type ZoneNode = number | null | string | ZoneNode[];

export interface ZoneShapeTable {
  zones: string[];
  root: ZoneNode;
}

/** Format: `zoneIndex ring ring;zoneIndex ring`, where each ring is an encoded polyline. */
export function encodeZoneTile(shapes: ZoneShape[]): string {
  return shapes
    .map(({ zoneIndex, rings }) =>
      [zoneIndex, ...rings.map((ring) => encode(ring, RING_DECIMALS))].join(' '),
    )
    .join(';');
}

export function decodeZoneTile(tile: string): ZoneShape[] {
  return tile.split(';').map((shape) => {
    const [zoneIndex, ...rings] = shape.split(' ');
    return {
      zoneIndex: Number(zoneIndex),
      rings: rings.map((ring) => decode(ring, RING_DECIMALS)),
    };
  });
}

/** Required on first use to keep it out of start-up. */
export function loadZoneShapes(): ZoneShapeTable {
  return require('./zoneShapes.json') as ZoneShapeTable;
}
