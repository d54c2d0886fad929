import type { PermissionState } from '../device/permission';
import type { Coordinates } from '../geo/sphere';

export interface LocationFix extends Coordinates {
  /** Null when the device reports none, or a value outside the engine's range. */
  elevationM: number | null;
  /** Horizontal uncertainty radius. Null when unknown. */
  accuracyM: number | null;
  timeMs: number;
}

export interface LocationService {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Rejects without permission or with location services off. Can stay pending indoors. */
  getCurrentFix(): Promise<LocationFix>;
  /** Resolves to an unsubscribe function. Rejects without permission. */
  watchFixes(listener: (fix: LocationFix) => void): Promise<() => void>;
}
