import { NEARBY_RADIUS_KM } from '../../constants/weather';
import { getBearingDeg, getDistanceKm } from '../geo/sphere';
import type { Observation } from '../places/observation';
import { listShortlistTowns, rateSpot } from '../spots/recommendedSpots';
import { getTravelNotice } from '../spots/travelNotices';
import type { CloudOutlooks, ForecastOutlook } from './cloudOutlook';

/** A smaller difference is within a forecast's error and does not justify a journey. */
export const MIN_IMPROVEMENT_PCT = 20;
const MAX_SUGGESTION_COUNT = 4;

interface NearbySpot {
  observation: Observation;
  distanceKm: number;
  bearingDeg: number;
}

export interface ForecastSpot extends NearbySpot {
  outlook: ForecastOutlook;
}

/** The other recommended spots within NEARBY_RADIUS_KM with visible totality and no travel notice. */
export function listNearbySpots({ eventId, place }: Observation): NearbySpot[] {
  return listShortlistTowns(eventId).flatMap((town) => {
    const distanceKm = getDistanceKm(place, town);
    if (town.key === place.key || distanceKm > NEARBY_RADIUS_KM) return [];
    const { observation, rating } = rateSpot(eventId, town);
    if (rating.exclusion !== null || getTravelNotice(town) !== null) return [];
    return { observation, distanceKm, bearingDeg: getBearingDeg(place, town) };
  });
}

/** Drops the spots without a forecast: a monthly average is never compared with a forecast. */
export function listForecastSpots(spots: NearbySpot[], outlooks: CloudOutlooks): ForecastSpot[] {
  return spots.flatMap((spot) => {
    const outlook = outlooks.get(spot.observation.place.key);
    return outlook?.basis === 'forecast' ? { ...spot, outlook } : [];
  });
}

/** The spots with clearly less cloud than `cloudPct`. Among similarly clear ones the nearest is first. */
export function selectClearerSpots(spots: ForecastSpot[], cloudPct: number): ForecastSpot[] {
  const minCloudPct = Math.min(...spots.map(({ outlook }) => outlook.cloudPct));
  const getTier = ({ outlook }: ForecastSpot) =>
    Math.floor((outlook.cloudPct - minCloudPct) / MIN_IMPROVEMENT_PCT);
  return spots
    .filter(({ outlook }) => cloudPct - outlook.cloudPct >= MIN_IMPROVEMENT_PCT)
    .sort(
      (first, second) => getTier(first) - getTier(second) || first.distanceKm - second.distanceKm,
    )
    .slice(0, MAX_SUGGESTION_COUNT);
}
