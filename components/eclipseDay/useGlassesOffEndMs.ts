import { getGlassesOffWindow } from '../../services/eclipseDay/glasses';
import { useSessionState } from './eclipseDayContext';

/** The time at which glasses go back on, or null unless the screen may show them off. */
export function useGlassesOffEndMs(): number | null {
  const { live, isForeground } = useSessionState();
  // The system shows the last frame in the app switcher and on return, possibly after totality.
  if (live?.glasses !== 'off' || !isForeground) return null;
  return getGlassesOffWindow(live.observation.circumstances, live.excessLagMs)?.endMs ?? null;
}
