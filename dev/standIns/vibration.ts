import type { VibrationPattern, VibrationService } from '../../services/vibration/vibration';
import { createDevStore } from '../devStore';

export const vibrationStore = createDevStore<{ lastPattern: VibrationPattern | null }>(
  'vibration',
  { lastPattern: null },
);

export const devVibration: VibrationService = {
  vibrate: (pattern) => vibrationStore.setState({ lastPattern: pattern }),
};
