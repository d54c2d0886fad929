/**
 * The rotation Rz(yaw) · Rx(pitch) · Ry(roll) from device axes (x right, y towards the top edge,
 * z out of the screen) to world axes (x magnetic east, y magnetic north, z up).
 */
export interface Attitude {
  yawRad: number;
  pitchRad: number;
  rollRad: number;
  /** The anticlockwise turn of the device that the interface compensates for. Zero on phones. */
  screenRotationDeg: number;
}

export type CompassQuality = 'calibrated' | 'uncalibrated' | 'failed';

export interface OrientationService {
  /** False when a sensor that the attitude needs is missing. */
  isAvailable(): Promise<boolean>;
  /** Emits many times a second, also while the device is still. Returns an unsubscribe function. */
  watchAttitude(listener: (attitude: Attitude) => void): () => void;
  /** Requires the location permission. Resolves to an unsubscribe function. */
  watchCompassQuality(listener: (quality: CompassQuality) => void): Promise<() => void>;
}
