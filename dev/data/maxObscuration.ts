import { EVENT_IDS } from '../../constants/eclipses';
import { localCircumstances, type Observer } from '../../services/eclipse';

/** The largest `visibleObscuration` of any event at `observer`. */
export function getMaxObscuration(observer: Observer): number {
  return Math.max(...EVENT_IDS.map((id) => localCircumstances(id, observer).visibleObscuration));
}
