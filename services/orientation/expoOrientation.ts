/**
 * DeviceMotion's permission calls are not used: they ask for step-counting access (Motion &
 * Fitness, ACTIVITY_RECOGNITION), which neither system requires for the attitude.
 */
import { watchHeadingAsync } from 'expo-location';
import { DeviceMotion, type DeviceMotionMeasurement } from 'expo-sensors';
import { Platform } from 'react-native';

import type { OrientationService } from './orientation';

const SAMPLE_INTERVAL_MS = 33;

/** Core Motion's world x axis points to magnetic north, and Android's to magnetic east. */
const YAW_OFFSET_RAD = Platform.OS === 'ios' ? Math.PI / 2 : 0;

/** On iOS 3 means within 20°. On Android 2 is SENSOR_STATUS_ACCURACY_MEDIUM. */
const MIN_CALIBRATED_ACCURACY = Platform.OS === 'ios' ? 3 : 2;

/** Returns null when the measurement does not determine the rotation. */
function readScreenRotationDeg({ orientation, rotation }: DeviceMotionMeasurement): number | null {
  if (Platform.OS !== 'ios') return orientation;
  // iOS reports the physical orientation instead: with the opposite sign, and as zero when flat.
  // An iPad's interface follows it, whereas an iPhone's stays in portrait.
  if (!Platform.isPad) return 0;
  const isFlat = Math.abs(Math.cos(rotation.beta) * Math.cos(rotation.gamma)) > Math.SQRT1_2;
  return isFlat ? null : 0 - orientation;
}

export const expoOrientation: OrientationService = {
  isAvailable: () => DeviceMotion.isAvailableAsync(),
  watchAttitude(listener) {
    let screenRotationDeg: number | null = null;
    DeviceMotion.setUpdateInterval(SAMPLE_INTERVAL_MS);
    const subscription = DeviceMotion.addListener((measurement) => {
      const { rotation } = measurement;
      // Android omits `rotation` until the rotation vector sensor has reported.
      if (!rotation) return;
      screenRotationDeg = readScreenRotationDeg(measurement) ?? screenRotationDeg;
      // Android's pitch is the arcsine of a rounded value, so it can be NaN when exactly upright.
      if (screenRotationDeg === null || Number.isNaN(rotation.beta)) return;
      listener({
        yawRad: rotation.alpha + YAW_OFFSET_RAD,
        pitchRad: rotation.beta,
        rollRad: rotation.gamma,
        screenRotationDeg,
      });
    });
    return () => subscription.remove();
  },
  async watchCompassQuality(listener) {
    // Only the accuracy is read: Android's heading reverses when the device tilts past upright.
    const subscription = await watchHeadingAsync(
      ({ accuracy }) =>
        listener(accuracy >= MIN_CALIBRATED_ACCURACY ? 'calibrated' : 'uncalibrated'),
      () => listener('failed'),
    );
    return () => subscription.remove();
  },
};
