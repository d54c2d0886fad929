import type { Town } from '../../database/bundled/towns';
import type { Place } from '../../database/place';
import type { SavedSpot } from '../../database/savedSpots';
import { isSamePosition, SAME_POSITION_RADIUS_KM } from '../geo/samePosition';
import { findNearestTown } from '../places/nearbyTowns';
import { createPointPlace } from '../places/pointPlace';
import type { SpotLink } from './parseSpotLink';

function agreesWithTown({ name, elevation }: SpotLink, town: Town): boolean {
  return (
    (name === undefined || Object.values(town.label.names).includes(name)) &&
    (elevation === undefined || elevation === town.elevationM)
  );
}

/** The bundled town at the link's coordinates, unless its name or elevation differs, or a point. */
export function resolveLinkedPlace(link: SpotLink): Place {
  const { lat, lon, name, elevation } = link;
  const match = findNearestTown(link, SAME_POSITION_RADIUS_KM, (town) =>
    agreesWithTown(link, town),
  );
  return match?.town ?? createPointPlace({ lat, lon, name, elevationM: elevation });
}

/** The spot with the link's id or, for a shared link, with its name and position. */
export function findLinkedSpot(link: SpotLink, spots: readonly SavedSpot[]): SavedSpot | undefined {
  return spots.find((spot) =>
    link.saved === undefined
      ? spot.name === link.name && isSamePosition(spot, link)
      : spot.id === link.saved,
  );
}
