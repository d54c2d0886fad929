import type { Observation } from '../../services/places/observation';
import { useOptionalSelection } from '../plans/useSelection';

/** True when Home shows this event at this place. */
export function useIsSelected({ eventId, place }: Observation): boolean {
  const selection = useOptionalSelection();
  return selection?.eventId === eventId && selection.place.key === place.key;
}
