import type { Town } from '../../database/bundled/towns';
import { getDistanceKm } from '../../services/geo/sphere';
import type { Rating } from '../../services/spots/rule';

const MAX_SHORTLIST_SIZE = 120;
const MIN_SPACING_KM = 35;
const SPACING_STEP_KM = 1;
/** A town that is neither a Best Spot nor a city keeps this many times the spacing. */
const WIDE_SPACING_FACTOR = 1.5;
const MIN_CITY_POPULATION = 100_000;
/** A country lists this many of its top towns even when they have no badge. */
const MIN_COUNTRY_SIZE = 4;
/** A town with ten times the population is preferred to one that scores up to this much more. */
const SCORE_PER_POPULATION_DECADE = 0.2;

export interface RatedTown {
  town: Town;
  rating: Rating;
}

function getPriority({ town, rating }: RatedTown): number {
  return rating.score + SCORE_PER_POPULATION_DECADE * Math.log10(town.population + 1);
}

function getSpacingFactor({ town, rating }: RatedTown): number {
  return rating.badge === 'best' || town.population >= MIN_CITY_POPULATION
    ? 1
    : WIDE_SPACING_FACTOR;
}

function selectSpaced(candidates: RatedTown[], spacingKm: number): RatedTown[] {
  const selected: RatedTown[] = [];
  for (const candidate of candidates) {
    const inCountry = selected.filter(
      ({ town }) => town.countryCode === candidate.town.countryCode,
    );
    const isEligible = candidate.rating.badge !== null || inCountry.length < MIN_COUNTRY_SIZE;
    const minDistanceKm = spacingKm * getSpacingFactor(candidate);
    if (
      isEligible &&
      inCountry.every(({ town }) => getDistanceKm(town, candidate.town) >= minDistanceKm)
    ) {
      selected.push(candidate);
    }
  }
  return selected;
}

/**
 * Takes `towns` in order of priority, skipping any near an earlier one of its country, and adds
 * `featured`. The spacing is the smallest at which the result fits. Highest score first.
 */
export function selectShortlist(towns: RatedTown[], featured: RatedTown[]): RatedTown[] {
  const candidates = towns
    .filter(({ rating }) => rating.exclusion === null)
    .sort((first, second) => getPriority(second) - getPriority(first));
  for (let spacingKm = MIN_SPACING_KM; ; spacingKm += SPACING_STEP_KM) {
    const shortlist = [...new Set([...selectSpaced(candidates, spacingKm), ...featured])];
    if (shortlist.length <= MAX_SHORTLIST_SIZE) {
      return shortlist.sort((first, second) => second.rating.score - first.rating.score);
    }
  }
}
