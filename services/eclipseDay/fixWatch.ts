import { FIX_REFRESH_AGE_MS } from '../../constants/eclipseDay';
import type { Clock } from '../clock/clock';
import type { LocationFix, LocationService } from '../location/location';

/**
 * Like `location.watchFixes`, but also requests a fix whenever the watch has gone quiet, so that
 * the last one does not expire during totality.
 */
export async function watchFreshFixes(
  location: Pick<LocationService, 'watchFixes' | 'getCurrentFix'>,
  clock: Clock,
  listener: (fix: LocationFix) => void,
): Promise<() => void> {
  let lastFixMs = -Infinity;
  let lastRequestMs = clock.getTimeMs();

  function forwardFix(fix: LocationFix): void {
    lastFixMs = fix.timeMs;
    listener(fix);
  }

  const stopWatch = await location.watchFixes(forwardFix);
  const unsubscribeFromClock = clock.subscribe(() => {
    const nowMs = clock.getTimeMs();
    if (Math.min(nowMs - lastFixMs, Math.abs(nowMs - lastRequestMs)) < FIX_REFRESH_AGE_MS) return;
    lastRequestMs = nowMs;
    // A rejected request is repeated after FIX_REFRESH_AGE_MS.
    location.getCurrentFix().then(forwardFix, () => undefined);
  });
  return () => {
    unsubscribeFromClock();
    stopWatch();
  };
}
