import * as Location from 'expo-location';

import { MAX_ELEVATION_M, MIN_ELEVATION_M } from '../../constants/limits';
import type { LocationFix, LocationService } from './location';

const WATCH_INTERVAL_MS = 10_000;

const FIX_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  // Android's "Location Accuracy" dialog puts the app in the background, so a caller that restarts
  // on foregrounding would reopen it without end. Declining it also rejects a request GPS can serve.
  mayShowUserSettingsDialog: false,
};

function readElevationM({
  altitude,
  altitudeAccuracy,
}: Location.LocationObjectCoords): number | null {
  // Android reports an unknown altitude as zero, and iOS with a negative altitudeAccuracy.
  if (altitude === null || altitude === 0 || (altitudeAccuracy ?? 0) < 0) return null;
  return altitude >= MIN_ELEVATION_M && altitude <= MAX_ELEVATION_M ? Math.round(altitude) : null;
}

function toLocationFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    elevationM: readElevationM(coords),
    // iOS reports an unknown accuracy as a negative value, and Android as zero.
    accuracyM: coords.accuracy !== null && coords.accuracy > 0 ? coords.accuracy : null,
    timeMs: timestamp,
  };
}

export const expoLocation: LocationService = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  getCurrentFix: async () => toLocationFix(await Location.getCurrentPositionAsync(FIX_OPTIONS)),
  async watchFixes(listener) {
    const subscription = await Location.watchPositionAsync(
      // A zero distanceInterval keeps fixes fresh while the observer stands still.
      { ...FIX_OPTIONS, timeInterval: WATCH_INTERVAL_MS, distanceInterval: 0 },
      (location) => listener(toLocationFix(location)),
    );
    return () => subscription.remove();
  },
};
