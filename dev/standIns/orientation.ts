import { RAD_PER_DEG } from '../../constants/units';
import type {
  Attitude,
  CompassQuality,
  OrientationService,
} from '../../services/orientation/orientation';
import { createDevStore } from '../devStore';

const SAMPLE_INTERVAL_MS = 33;

export const SENSOR_MODES = ['working', 'timedOut', 'missing'] as const;

interface OrientationState {
  /** Magnetic bearing that the holder faces. */
  headingDeg: number;
  /** Altitude that the back of the device faces: −90 flat, 0 upright, 90 at the zenith. */
  pitchDeg: number;
  /** Clockwise turn about the screen's normal. */
  rollDeg: number;
  compass: CompassQuality;
  sensors: (typeof SENSOR_MODES)[number];
}

export const orientationStore = createDevStore<OrientationState>('orientation', {
  headingDeg: 80,
  pitchDeg: 15,
  rollDeg: 0,
  compass: 'calibrated',
  sensors: 'working',
});

/** Decomposes Rz(−heading) · Rx(90° + pitch) · Rz(−roll) into the angles of `Attitude`. */
function toAttitude({ headingDeg, pitchDeg, rollDeg }: OrientationState): Attitude {
  const tilt = (90 + pitchDeg) * RAD_PER_DEG;
  const spin = -rollDeg * RAD_PER_DEG;
  return {
    yawRad: Math.atan2(Math.sin(spin), Math.cos(tilt) * Math.cos(spin)) - headingDeg * RAD_PER_DEG,
    pitchRad: Math.asin(Math.sin(tilt) * Math.cos(spin)),
    rollRad: Math.atan2(-Math.sin(tilt) * Math.sin(spin), Math.cos(tilt)),
    screenRotationDeg: 0,
  };
}

export const devOrientation: OrientationService = {
  isAvailable: () => Promise.resolve(orientationStore.getState().sensors !== 'missing'),
  watchAttitude(listener) {
    const timer = setInterval(() => {
      const state = orientationStore.getState();
      if (state.sensors === 'working') listener(toAttitude(state));
    }, SAMPLE_INTERVAL_MS);
    return () => clearInterval(timer);
  },
  watchCompassQuality(listener) {
    listener(orientationStore.getState().compass);
    return Promise.resolve(orientationStore.subscribe(({ compass }) => listener(compass)));
  },
};
