import { useEffect, useRef, type WheelEvent } from 'react';

import { zoomCamera } from '../../services/map/camera';
import type { LiveCamera } from './useLiveCamera';

const WHEEL_DELTA_PER_ZOOM = 240;
/** A wheel has no end event, so the movement ends after this pause. */
const WHEEL_IDLE_MS = 120;

/** Returns the props that make a view zoom about the pointer. */
export function useWheelZoom({ liveCamera, settleCamera }: LiveCamera) {
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  function handleWheel({ currentTarget, clientX, clientY, deltaY }: WheelEvent): void {
    const { left, top, width, height } = currentTarget.getBoundingClientRect();
    const focusX = clientX - left - width / 2;
    const focusY = clientY - top - height / 2;
    const camera = zoomCamera(liveCamera.get(), -deltaY / WHEEL_DELTA_PER_ZOOM, focusX, focusY);
    liveCamera.set(camera);
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(() => settleCamera(camera), WHEEL_IDLE_MS);
  }

  return { onWheel: handleWheel };
}
