import { useStore } from 'zustand';

import type { EventId } from '../../constants/eclipses';
import { MAX_COMPARISON_SIZE } from '../../constants/limits';
import type { Place } from '../../database/place';
import { findComparedPlace, getRefusalReason } from '../../services/compare/comparison';
import { useDatabase } from '../root/appContext';
import { useFormatter } from '../root/LocaleProvider';
import type { ButtonAction } from '../ui/Button';
import { useShowToast } from '../ui/Toast';

const NO_PLACES: Place[] = [];

interface Comparison {
  places: Place[];
  /** Returns false, and shows why, when the comparison is full or already has the place. */
  addPlace: (place: Place, refusalAction?: ButtonAction) => boolean;
  removePlace: (place: Place) => void;
}

export function useComparison(eventId: EventId): Comparison {
  const { t, formatPlaceName } = useFormatter();
  const { comparisons } = useDatabase();
  const showToast = useShowToast();
  // The handlers read the store, not the rendered value, so that two taps in one frame add once.
  const getPlaces = () => comparisons.getState().get(eventId) ?? NO_PLACES;

  function addPlace(place: Place, refusalAction?: ButtonAction): boolean {
    const places = getPlaces();
    const reason = getRefusalReason(places, place);
    if (reason === null) {
      comparisons.put(eventId, [...places, place]);
      return true;
    }
    const name = formatPlaceName(findComparedPlace(places, place) ?? place);
    const message = t(`compare.refusal.${reason}`, { name, max: MAX_COMPARISON_SIZE });
    showToast({ message, action: refusalAction });
    return false;
  }

  function removePlace(place: Place): void {
    const remainingPlaces = getPlaces().filter((entry) => entry.key !== place.key);
    comparisons.put(eventId, remainingPlaces);
  }

  return { places: useStore(comparisons, getPlaces), addPlace, removePlace };
}
