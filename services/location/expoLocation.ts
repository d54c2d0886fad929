import * as Location from 'expo-location';

import { MAX_ELEVATION_M, MIN_ELEVATION_M } from '../../constants/limits';
import type { LocationFix, LocationService } from './location';

const WATCH_INTERVAL_MS = 10_000;

function toLocationFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  const { altitude } = coords;
  const isAltitudeValid =
    altitude !== null && altitude >= MIN_ELEVATION_M && altitude <= MAX_ELEVATION_M;
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    elevationM: isAltitudeValid ? Math.round(altitude) : null,
    // iOS reports an unknown accuracy as a negative value, and Android as zero.
    accuracyM: coords.accuracy !== null && coords.accuracy > 0 ? coords.accuracy : null,
    timeMs: timestamp,
  };
}

export const expoLocation: LocationService = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  async getCurrentFix() {
    return toLocationFix(
      await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }),
    );
  },
  async watchFixes(listener) {
    const subscription = await Location.watchPositionAsync(
      // A zero distanceInterval keeps fixes fresh while the observer stands still.
      { accuracy: Location.Accuracy.High, timeInterval: WATCH_INTERVAL_MS, distanceInterval: 0 },
      (location) => listener(toLocationFix(location)),
    );
    return () => subscription.remove();
  },
};
