import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { createStore } from 'zustand/vanilla';

import { MS_PER_SECOND } from '../../constants/units';
import { getProgressAt, getTimeAt, type Timeline } from '../../services/sky/timeline';

const PLAYBACK_DURATION_MS = 40 * MS_PER_SECOND;
const JUMP_DURATION_MS = 450;
const READOUT_INTERVAL_MS = 100;

/** Preview's time. The scene reads `timeMs` on the UI thread; text reads the throttled `readout`. */
export function usePreviewPlayback(timeline: Timeline, initialTimeMs: number) {
  const progress = useSharedValue(getProgressAt(timeline, initialTimeMs));
  const timeMs = useDerivedValue(() => getTimeAt(timeline, progress.get()));
  const [readout] = useState(() => createStore(() => initialTimeMs));
  const [motion, setMotion] = useState<'idle' | 'dragging' | 'playing'>('idle');

  const updateReadout = useCallback(
    () => readout.setState(getTimeAt(timeline, progress.get())),
    [progress, readout, timeline],
  );

  const stopMotion = useCallback(() => {
    cancelAnimation(progress);
    setMotion('idle');
    updateReadout();
  }, [progress, updateReadout]);

  useFocusEffect(useCallback(() => stopMotion, [stopMotion]));

  useEffect(() => {
    if (motion === 'idle') return;
    const timer = setInterval(() => {
      updateReadout();
      if (motion === 'playing' && progress.get() === 1) setMotion('idle');
    }, READOUT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [motion, progress, updateReadout]);

  function jumpToTime(targetMs: number): void {
    setMotion('idle');
    readout.setState(targetMs);
    progress.set(withTiming(getProgressAt(timeline, targetMs), { duration: JUMP_DURATION_MS }));
  }

  function startPlaying(): void {
    const shouldRewind = progress.get() === 1 || readout.getState() === initialTimeMs;
    const startProgress = shouldRewind ? 0 : progress.get();
    progress.set(startProgress);
    progress.set(
      withTiming(1, {
        duration: (1 - startProgress) * PLAYBACK_DURATION_MS,
        easing: Easing.linear,
        // The user asked for this motion. Reducing it would skip straight to C4.
        reduceMotion: ReduceMotion.Never,
      }),
    );
    setMotion('playing');
  }

  return {
    progress,
    timeMs,
    readout,
    isPlaying: motion === 'playing',
    jumpToTime,
    startPlaying,
    startDragging: () => setMotion('dragging'),
    stopMotion,
  };
}

export type PreviewPlayback = ReturnType<typeof usePreviewPlayback>;
