import { loadSpotTable } from '../../database/bundled/spots';
import { COORDINATE_SCALE, getTown, loadTownTable, type Town } from '../../database/bundled/towns';
import { memoizeByIdentity } from '../cache/memoizeByIdentity';
import type { Circumstances } from '../eclipse';
import { getBearingDeg, getDistanceKm, type Coordinates } from '../geo/sphere';
import { getObservation, type Observation } from '../places/observation';
import { listShortlistTowns, rateSpot } from './recommendedSpots';
import { getTravelNotice } from './travelNotices';

const MIN_NEAR_MISS_OBSCURATION = 0.9;

export interface Destination {
  /** `alternative` is the nearest recommended spot that has no travel notice. */
  kind: 'nearest' | 'recommended' | 'alternative';
  observation: Observation;
  distanceKm: number;
  bearingDeg: number;
  isInOtherCountry: boolean;
  /** True when its clocks differ from the origin's on the day of the event. */
  isInOtherTimeZone: boolean;
}

/** How a place misses totality, or null when totality is certain there. */
export function getShortfall({ status, isAtEdge, visibleObscuration }: Circumstances) {
  if (isAtEdge) return 'edge';
  if (status === 'total') return null;
  if (status === 'none') return 'notVisible';
  return visibleObscuration >= MIN_NEAR_MISS_OBSCURATION ? 'nearMiss' : 'partial';
}

/** Reads the coordinate columns directly, because building thousands of towns exceeds a frame. */
function findNearestRow(origin: Coordinates, townIndexes: number[]): number | undefined {
  const { lats, lons } = loadTownTable();
  const distancesKm = townIndexes.map((index) =>
    getDistanceKm(origin, {
      lat: lats[index]! / COORDINATE_SCALE,
      lon: lons[index]! / COORDINATE_SCALE,
    }),
  );
  return townIndexes[distancesKm.indexOf(Math.min(...distancesKm))];
}

function createDestination(
  kind: Destination['kind'],
  origin: Observation,
  town: Town,
): Destination {
  const observation = getObservation(origin.eventId, town);
  return {
    kind,
    observation,
    distanceKm: getDistanceKm(origin.place, town),
    bearingDeg: getBearingDeg(origin.place, town),
    isInOtherCountry: town.countryCode !== origin.place.countryCode,
    isInOtherTimeZone: observation.utcOffsetMin !== origin.utcOffsetMin,
  };
}

/**
 * The nearest town at least 15 km inside the path whose Sun is above its skyline, the nearest
 * shortlisted spot with a badge, and an alternative if that spot has a travel notice. No town is
 * listed twice. Loads the town table.
 */
export const findNearestTotality = memoizeByIdentity((origin: Observation): Destination[] => {
  const { eventId, place } = origin;
  const nearestIndex = findNearestRow(place, loadSpotTable().events[eventId].destinations);
  if (nearestIndex === undefined) return [];

  const hasBadge = (town: Town) => rateSpot(eventId, town).rating.badge !== null;
  const shortlist = listShortlistTowns(eventId).sort(
    (first, second) => getDistanceKm(place, first) - getDistanceKm(place, second),
  );
  const nearest = getTown(nearestIndex);
  const recommended = shortlist.find(hasBadge);
  const alternative = shortlist.find((town) => getTravelNotice(town) === null && hasBadge(town));

  const destinations: Destination[] = [];
  if (nearest !== recommended && nearest !== alternative)
    destinations.push(createDestination('nearest', origin, nearest));
  if (recommended) destinations.push(createDestination('recommended', origin, recommended));
  if (alternative && alternative !== recommended)
    destinations.push(createDestination('alternative', origin, alternative));
  return destinations;
});
