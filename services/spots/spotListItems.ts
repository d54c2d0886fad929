import type { Observation } from '../places/observation';
import { getSavedSpotId } from '../savedSpots/savedPlace';

/** More saved spots than this are collapsed, which keeps the recommendations within reach. */
export const COLLAPSED_SAVED_COUNT = 3;

export type SpotListItem =
  | { type: 'spot'; observation: Observation }
  | { type: 'savedHeading'; savedCount: number }
  | { type: 'recommendedHeading' }
  | { type: 'noneRecommended' };

function createSpotItem(observation: Observation): SpotListItem {
  return { type: 'spot', observation };
}

/** Splits `observations` into saved spots and then the shortlist, keeping their order in each. */
export function listSpotItems(
  observations: Observation[],
  isSavedExpanded: boolean,
): SpotListItem[] {
  const saved = observations.filter(({ place }) => getSavedSpotId(place) !== null);
  const recommended = observations.filter(({ place }) => getSavedSpotId(place) === null);
  if (saved.length === 0) return recommended.map(createSpotItem);
  return [
    { type: 'savedHeading', savedCount: saved.length },
    ...(isSavedExpanded ? saved : saved.slice(0, COLLAPSED_SAVED_COUNT)).map(createSpotItem),
    { type: recommended.length > 0 ? 'recommendedHeading' : 'noneRecommended' },
    ...recommended.map(createSpotItem),
  ];
}
