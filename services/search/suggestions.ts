import type { EventId } from '../../constants/eclipses';
import { MAX_SUGGESTIONS } from '../../constants/search';
import type { Place } from '../../database/place';
import { listRecommendedSpots } from '../spots/recommendedSpots';

/** Lists spots with a badge: the best of each country, then each country's second, and so on. */
export function listSuggestedPlaces(eventId: EventId): Place[] {
  const countsByCountry = new Map<string | null, number>();
  return listRecommendedSpots(eventId)
    .filter(({ rating }) => rating.badge !== null)
    .map(({ observation: { place } }) => {
      const rankInCountry = countsByCountry.get(place.countryCode) ?? 0;
      countsByCountry.set(place.countryCode, rankInCountry + 1);
      return { place, rankInCountry };
    })
    .sort((first, second) => first.rankInCountry - second.rankInCountry)
    .slice(0, MAX_SUGGESTIONS)
    .map(({ place }) => place);
}
