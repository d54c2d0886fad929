import { COORDINATE_DECIMALS } from '../../constants/limits';
import { getTimeZoneRow } from '../../database/bundled/timeZones';
import type { Place } from '../../database/place';
import { assertValidObserver } from '../eclipse/observer';
import type { Coordinates } from '../geo/sphere';
import { findNearestTown } from './nearbyTowns';
import { findTimeZone } from './timeZoneLookup';

/** Maximum distance to the town that supplies the default name and `elevationM`. */
const NEARBY_TOWN_RADIUS_KM = 30;

interface PointInput extends Coordinates {
  elevationM?: number | null;
  name?: string | null;
}

function createLabel(point: PointInput, countryCode: string | null): Place['label'] {
  if (point.name) return { kind: 'text', text: point.name };
  const nearest = findNearestTown(
    point,
    NEARBY_TOWN_RADIUS_KM,
    (town) => town.countryCode === countryCode,
  );
  return nearest ? { kind: 'nearTown', names: nearest.town.label.names } : { kind: 'coordinates' };
}

/**
 * Builds a Place for arbitrary coordinates. Loads the town table and the zone shapes.
 *
 * @throws RangeError when `lat`, `lon` or `elevationM` is out of range.
 */
export function createPointPlace(point: PointInput): Place {
  const { lat, lon } = point;
  assertValidObserver({ lat, lon, elevationM: point.elevationM ?? 0 });
  const timeZone = findTimeZone(point);
  const { countryCode } = getTimeZoneRow(timeZone);
  return {
    key: `point:${lat.toFixed(COORDINATE_DECIMALS)},${lon.toFixed(COORDINATE_DECIMALS)}`,
    label: createLabel(point, countryCode),
    lat,
    lon,
    elevationM:
      point.elevationM ?? findNearestTown(point, NEARBY_TOWN_RADIUS_KM)?.town.elevationM ?? 0,
    timeZone,
    countryCode,
  };
}
