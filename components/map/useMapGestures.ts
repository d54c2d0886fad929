import {
  useCompetingGestures,
  useExclusiveGestures,
  useLongPressGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { MS_PER_SECOND } from '../../constants/units';
import type { Point } from '../../database/bundled/mapGeometry';
import { panCamera, toWorldPoint, zoomCamera, type ViewSize } from '../../services/map/camera';
import type { LiveCamera } from './useLiveCamera';

const FLING_TIMING = { duration: 480, easing: Easing.out(Easing.cubic) };
const MIN_FLING_SPEED_PT_PER_S = 400;
/** A cubic ease-out starts at three times its mean speed. */
const FLING_TRAVEL_S = FLING_TIMING.duration / MS_PER_SECOND / 3;
/** The reported velocity can be that of the last move, however long the pointer has rested. */
const MAX_FLING_PAUSE_MS = 100;
const MAX_TAP_DISTANCE_PT = 10;
const MAX_DOUBLE_TAP_DELAY_MS = 220;

interface Handlers {
  onTap: (worldPoint: Point) => void;
  onLongPress: (worldPoint: Point) => void;
  onDoubleTap: (screenPoint: Point) => void;
}

export function useMapGestures(
  { width, height }: ViewSize,
  { liveCamera, settleCamera }: LiveCamera,
  { onTap, onLongPress, onDoubleTap }: Handlers,
) {
  const activeGestureCount = useSharedValue(0);
  const lastMoveMs = useSharedValue(0);

  function beginMovement(): void {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() + 1);
  }

  function endMovement(velocityX: number, velocityY: number): void {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() - 1);
    if (activeGestureCount.get() > 0) return;
    const hasRested = performance.now() - lastMoveMs.get() > MAX_FLING_PAUSE_MS;
    if (hasRested || Math.hypot(velocityX, velocityY) < MIN_FLING_SPEED_PT_PER_S) {
      scheduleOnRN(settleCamera, liveCamera.get());
      return;
    }
    const target = panCamera(
      liveCamera.get(),
      velocityX * FLING_TRAVEL_S,
      velocityY * FLING_TRAVEL_S,
    );
    liveCamera.set(
      withTiming(target, FLING_TIMING, (isFinished) => {
        if (isFinished) scheduleOnRN(settleCamera, target);
      }),
    );
  }

  function getWorldPoint({ x, y }: { x: number; y: number }): Point {
    'worklet';
    return toWorldPoint({ camera: liveCamera.get(), width, height }, [x, y]);
  }

  const pan = usePanGesture({
    averageTouches: true,
    onActivate: beginMovement,
    onUpdate: ({ changeX, changeY }) => {
      liveCamera.set(panCamera(liveCamera.get(), changeX, changeY));
      lastMoveMs.set(performance.now());
    },
    onDeactivate: ({ velocityX, velocityY }) => endMovement(velocityX, velocityY),
  });
  const pinch = usePinchGesture({
    onActivate: beginMovement,
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const zoomChange = Math.log2(scaleChange);
      liveCamera.set(
        zoomCamera(liveCamera.get(), zoomChange, focalX - width / 2, focalY - height / 2),
      );
    },
    onDeactivate: () => endMovement(0, 0),
  });
  const longPress = useLongPressGesture({
    onActivate: (event) => scheduleOnRN(onLongPress, getWorldPoint(event)),
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDelay: MAX_DOUBLE_TAP_DELAY_MS,
    maxDistance: MIN_TOUCH_SIZE,
    onActivate: ({ x, y }) => scheduleOnRN(onDoubleTap, [x, y]),
  });
  const tap = useTapGesture({
    maxDistance: MAX_TAP_DISTANCE_PT,
    onActivate: (event) => scheduleOnRN(onTap, getWorldPoint(event)),
  });

  return useCompetingGestures(
    useSimultaneousGestures(pan, pinch),
    longPress,
    useExclusiveGestures(doubleTap, tap),
  );
}
