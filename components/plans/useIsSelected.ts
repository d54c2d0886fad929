import { isSamePosition } from '../../services/geo/samePosition';
import type { Observation } from '../../services/places/observation';
import { useOptionalSelection } from './useSelection';

/** True when Home shows this event at this position, whatever the place's key. */
export function useIsSelected({ eventId, place }: Observation): boolean {
  const selection = useOptionalSelection();
  return selection?.eventId === eventId && isSamePosition(selection.place, place);
}
