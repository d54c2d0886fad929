export type VibrationPattern = 'single' | 'urgent';

export interface VibrationService {
  vibrate(pattern: VibrationPattern): void;
}
