import { Platform, Vibration } from 'react-native';

import type { VibrationPattern, VibrationService } from './vibration';

/** Android alternates pause and pulse lengths. iOS takes the intervals between 400 ms pulses. */
const PATTERNS_MS: Record<VibrationPattern, number[]> =
  Platform.OS === 'android'
    ? { single: [0, 400], urgent: [0, 400, 200, 400, 200, 400, 200, 400] }
    : { single: [0], urgent: [0, 600, 600, 600] };

export const systemVibration: VibrationService = {
  vibrate(pattern) {
    // iOS ignores a new pattern while another is running.
    Vibration.cancel();
    Vibration.vibrate(PATTERNS_MS[pattern]);
  },
};
