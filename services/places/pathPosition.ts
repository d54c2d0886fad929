import { findCentralLine, getEdgeDistanceKm, localCircumstances } from '../eclipse';
import type { PathVector } from '../eclipse/pathDistance';
import { getDestination } from '../geo/sphere';
import type { Observation } from './observation';

interface PathPosition {
  centralLine: PathVector;
  /** Positive inside the path. */
  edgeDistanceKm: number;
  /** Distance from the central line in half-widths of the path: 1 at the edge. */
  offset: number;
  /** At the nearest point of the central line. */
  centralDurationS: number;
  /** The difference between the two durations as displayed, in whole seconds. Never negative. */
  gainS: number;
}

/** Null beyond an end of the path, where the Sun is down during totality. */
export function getPathPosition({
  eventId,
  place,
  circumstances,
}: Observation): PathPosition | null {
  const centralLine = findCentralLine(eventId, place);
  const edgeDistanceKm = getEdgeDistanceKm(eventId, place);
  if (!centralLine || edgeDistanceKm === null) return null;
  if (edgeDistanceKm > 0 && circumstances.status !== 'total') return null;

  const centralPoint = getDestination(place, centralLine.bearingDeg, centralLine.distanceKm);
  const { durationS } = localCircumstances(eventId, {
    ...centralPoint,
    elevationM: place.elevationM,
  });
  if (durationS === null) return null;
  return {
    centralLine,
    edgeDistanceKm,
    offset: centralLine.distanceKm / Math.abs(centralLine.distanceKm + edgeDistanceKm),
    centralDurationS: durationS,
    gainS: Math.max(0, Math.round(durationS) - Math.round(circumstances.durationS ?? 0)),
  };
}
