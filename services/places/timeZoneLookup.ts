import type { LatLngTuple } from '@googlemaps/polyline-codec';

import {
  decodeZoneTile,
  loadZoneShapes,
  type ZoneNode,
  type ZoneShape,
} from '../../database/bundled/zoneShapes';
import type { Coordinates } from '../geo/sphere';
import { clamp } from '../math/clamp';

type Edge = [start: LatLngTuple, end: LatLngTuple];

const tileCache = new Map<string, ZoneShape[]>();

function getTileShapes(tile: string): ZoneShape[] {
  const shapes = tileCache.get(tile) ?? decodeZoneTile(tile);
  tileCache.set(tile, shapes);
  return shapes;
}

function getEdges(shape: ZoneShape): Edge[] {
  return shape.rings.flatMap((ring) =>
    ring.slice(1).map((end, index): Edge => [ring[index]!, end]),
  );
}

function containsPoint(shape: ZoneShape, { lat, lon }: Coordinates): boolean {
  const crossings = getEdges(shape).filter(
    ([[lat1, lon1], [lat2, lon2]]) =>
      lat1 > lat !== lat2 > lat && lon < lon1 + ((lon2 - lon1) * (lat - lat1)) / (lat2 - lat1),
  );
  return crossings.length % 2 === 1;
}

function getBoundaryDistanceDeg(shape: ZoneShape, { lat, lon }: Coordinates): number {
  const distances = getEdges(shape).map(([[lat1, lon1], [lat2, lon2]]) => {
    const lengthSquared = (lat2 - lat1) ** 2 + (lon2 - lon1) ** 2;
    const projection = (lat - lat1) * (lat2 - lat1) + (lon - lon1) * (lon2 - lon1);
    const fraction = lengthSquared === 0 ? 0 : clamp(projection / lengthSquared, 0, 1);
    return Math.hypot(lat1 + fraction * (lat2 - lat1) - lat, lon1 + fraction * (lon2 - lon1) - lon);
  });
  return Math.min(...distances);
}

/** A point offshore, or in a gap left by simplification, belongs to the nearest shape. */
function findShape(shapes: ZoneShape[], point: Coordinates): ZoneShape {
  return (
    shapes.find((shape) => containsPoint(shape, point)) ??
    shapes.reduce((nearest, shape) =>
      getBoundaryDistanceDeg(shape, point) < getBoundaryDistanceDeg(nearest, point)
        ? shape
        : nearest,
    )
  );
}

function findLeaf(root: ZoneNode, { lat, lon }: Coordinates): Exclude<ZoneNode, ZoneNode[]> {
  let node = root;
  const center = { lat: 0, lon: 0 };
  for (let quarterHeight = 45; Array.isArray(node); quarterHeight /= 2) {
    const isNorth = lat >= center.lat;
    const isEast = lon >= center.lon;
    node = node[(isNorth ? 2 : 0) + (isEast ? 1 : 0)] ?? null;
    center.lat += isNorth ? quarterHeight : -quarterHeight;
    center.lon += isEast ? 2 * quarterHeight : -2 * quarterHeight;
  }
  return node;
}

/** Etc/GMT names have the opposite sign to their offsets. */
function getNauticalTimeZone(lon: number): string {
  const offsetH = Math.round(lon / 15);
  return `Etc/GMT${offsetH > 0 ? '-' : '+'}${Math.abs(offsetH)}`;
}

/** Returns the IANA zone of any point, from the bundled boundary shapes. */
export function findTimeZone(point: Coordinates): string {
  const { zones, root } = loadZoneShapes();
  const leaf = findLeaf(root, point);
  if (leaf === null) return getNauticalTimeZone(point.lon);
  return zones[typeof leaf === 'number' ? leaf : findShape(getTileShapes(leaf), point).zoneIndex]!;
}
