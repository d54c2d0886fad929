import { LOCATION_TIMEOUT_MS } from '../../constants/search';
import type { LocationFix, LocationService } from './location';

export type LocationFailure = 'denied' | 'noFix' | 'timeout';

/** Asks for permission, then waits up to LOCATION_TIMEOUT_MS for a fix. Never rejects. */
export async function requestCurrentFix(
  location: Pick<LocationService, 'requestPermission' | 'getCurrentFix'>,
): Promise<LocationFix | LocationFailure> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if ((await location.requestPermission()) !== 'granted') return 'denied';
    const timeout = new Promise<'timeout'>((resolve) => {
      timer = setTimeout(() => resolve('timeout'), LOCATION_TIMEOUT_MS);
    });
    return await Promise.race([location.getCurrentFix(), timeout]);
  } catch {
    return 'noFix';
  } finally {
    clearTimeout(timer);
  }
}
