import { useCallback, useEffect, useState } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import type { Camera } from '../../services/map/camera';

const CAMERA_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };

export interface LiveCamera {
  /** Follows gestures and animations on the UI thread. */
  liveCamera: SharedValue<Camera>;
  /** The camera to draw for, which changes only when a movement starts or ends. */
  drawnCamera: Camera;
  /** Ends a gesture at `camera`. */
  settleCamera: (camera: Camera) => void;
}

export function useLiveCamera(camera: Camera, onChange: (camera: Camera) => void): LiveCamera {
  const liveCamera = useSharedValue({ ...camera });
  const [settledCamera, setSettledCamera] = useState(camera);

  useEffect(() => {
    if (camera === settledCamera) return;
    liveCamera.set(withTiming({ ...camera }, CAMERA_TIMING));
    const timer = setTimeout(() => setSettledCamera(camera), CAMERA_TIMING.duration);
    return () => clearTimeout(timer);
  }, [camera, settledCamera, liveCamera]);

  const settleCamera = useCallback(
    ({ x, y, zoom }: Camera) => {
      // Reanimated animates an object in place, so React's state gets a copy.
      const copy = { x, y, zoom };
      setSettledCamera(copy);
      onChange(copy);
    },
    [onChange],
  );

  // The wider of the two views covers the screen throughout an animation between them.
  const drawnCamera = camera.zoom < settledCamera.zoom ? camera : settledCamera;
  return { liveCamera, drawnCamera, settleCamera };
}
