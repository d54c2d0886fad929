import type { LocationFix, LocationService } from '../../services/location/location';
import { createDevStore } from '../devStore';
import { devClock } from './clock';
import { getDevPermission, permissionStore, requestDevPermission } from './permissions';

const FIX_INTERVAL_MS = 10_000;

/** Starts at Tarifa (GeoNames). */
export const positionStore = createDevStore('position', {
  lat: 36.01393,
  lon: -5.60695,
  elevationM: 22,
  accuracyM: 10,
  hasFix: true,
  /** How long `getCurrentFix` stays pending. */
  fixDelayMs: 0,
});

function readFix(): LocationFix | null {
  const { hasFix, lat, lon, elevationM, accuracyM } = positionStore.getState();
  const isAvailable = hasFix && permissionStore.getState().location === 'granted';
  return isAvailable ? { lat, lon, elevationM, accuracyM, timeMs: devClock.getTimeMs() } : null;
}

export const devLocation: LocationService = {
  getPermission: () => getDevPermission('location'),
  requestPermission: () => requestDevPermission('location'),
  async getCurrentFix() {
    const { fixDelayMs } = positionStore.getState();
    if (fixDelayMs > 0) await new Promise((resolve) => setTimeout(resolve, fixDelayMs));
    const fix = readFix();
    if (!fix) throw new Error('No location fix is available');
    return fix;
  },
  async watchFixes(listener) {
    if ((await getDevPermission('location')) !== 'granted')
      throw new Error('Location permission is not granted');
    let lastEmitMs = 0;
    function emitFix(): void {
      lastEmitMs = devClock.getTimeMs();
      const fix = readFix();
      if (fix) listener(fix);
    }
    const unsubscribers = [
      positionStore.subscribe(emitFix),
      devClock.subscribe(() => {
        if (Math.abs(devClock.getTimeMs() - lastEmitMs) >= FIX_INTERVAL_MS) emitFix();
      }),
    ];
    emitFix();
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  },
};
