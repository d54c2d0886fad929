import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';

import { clamp } from '../../services/math/clamp';
import { getProgressAt, getTimeAt, type Timeline } from '../../services/sky/timeline';
import { useFormatter } from '../root/LocaleProvider';
import { useElementSize } from '../ui/useElementSize';
import { THUMB_SIZE, TimelineTrack } from './TimelineTrack';
import type { PreviewPlayback } from './usePreviewPlayback';
import type { VisibleObservation } from './viewProps';

const ACCESSIBILITY_STEP = 0.05;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Props {
  observation: VisibleObservation;
  timeline: Timeline;
  playback: PreviewPlayback;
}

/** Separate from the gesture, so that a new readout re-renders neither it nor the track. */
function AccessibleSlider({
  observation,
  timeline,
  playback,
  children,
}: Props & { children: ReactNode }) {
  const { t, formatTime } = useFormatter();
  const timeMs = useStore(playback.readout);
  const progress = getProgressAt(timeline, timeMs);
  return (
    <View
      accessible
      role="slider"
      aria-label={t('sky.preview.scrubber')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      aria-valuetext={formatTime(timeMs, observation.utcOffsetMin, 'second')}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => {
        const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
        playback.jumpToTime(getTimeAt(timeline, progress + direction * ACCESSIBILITY_STEP));
      }}
      style={styles.slider}
    >
      {children}
    </View>
  );
}

export function Scrubber(props: Props) {
  const { observation, timeline, playback } = props;
  const { progress, timeMs, startDragging, stopMotion } = playback;
  const [{ width }, handleLayout] = useElementSize();

  function seekToTouch({ x }: { x: number }): void {
    'worklet';
    progress.set(clamp((x - THUMB_SIZE / 2) / (width - THUMB_SIZE), 0, 1));
  }

  const gesture = usePanGesture({
    minDistance: 0,
    onBegin: (event) => {
      'worklet';
      seekToTouch(event);
      scheduleOnRN(startDragging);
    },
    onUpdate: seekToTouch,
    onFinalize: () => {
      'worklet';
      scheduleOnRN(stopMotion);
    },
  });

  return (
    <AccessibleSlider {...props}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} onLayout={handleLayout}>
          <TimelineTrack
            isDraggable
            circumstances={observation.circumstances}
            timeline={timeline}
            timeMs={timeMs}
          />
        </View>
      </GestureDetector>
    </AccessibleSlider>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1 },
});
