import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { MS_PER_SECOND } from '../../constants/units';
import { isLightChangingFast } from '../../services/sky/frame';
import type { SkySamples } from '../../services/sky/samples';
import { useServices } from '../root/appContext';

/** A longer interval between ticks is a clock jump, which is not animated. */
const MAX_ANIMATED_STEP_MS = MS_PER_SECOND / 2;

/** The clock as a shared value. Ticks are smoothed only around C2 and C3, to spare the battery. */
export function useAnimatedClock(samples: SkySamples): SharedValue<number> {
  const { clock } = useServices();
  const timeMs = useSharedValue(clock.getTimeMs());

  useEffect(() => {
    let previousMs = clock.getTimeMs();
    timeMs.set(previousMs);
    return clock.subscribe(() => {
      const nowMs = clock.getTimeMs();
      const duration = nowMs - previousMs;
      const isAnimated =
        duration > 0 && duration < MAX_ANIMATED_STEP_MS && isLightChangingFast(samples, nowMs);
      timeMs.set(isAnimated ? withTiming(nowMs, { duration, easing: Easing.linear }) : nowMs);
      previousMs = nowMs;
    });
  }, [clock, samples, timeMs]);

  return timeMs;
}
