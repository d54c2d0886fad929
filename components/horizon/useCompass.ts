import { useIsFocused } from 'expo-router';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import {
  useDerivedValue,
  useSharedValue,
  withSpring,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import type { Coordinates } from '../../services/geo/sphere';
import { getTurn, unwrapAngle, type Aim, type Turn } from '../../services/horizon/aim';
import { startCompassSession, type CompassStatus } from '../../services/horizon/compassSession';
import { useServices } from '../root/appContext';

/** Critically damped, so that it filters sensor noise without overshooting. */
const SPRING_CONFIG = { mass: 1, stiffness: 225, damping: 30 };

/** Smoothed on the UI thread. `headingDeg` and `rollDeg` are continuous, so they are unbounded. */
export type AnimatedAim = Record<keyof Aim, DerivedValue<number>>;

export interface Compass {
  /** Null while the sensors start. */
  status: CompassStatus | null;
  /** Both are null unless the sensors are reporting. */
  aim: AnimatedAim | null;
  turn: Turn | null;
  restart: () => void;
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function useSmoothedAngle(rawAim: SharedValue<Aim>, key: keyof Aim): DerivedValue<number> {
  return useDerivedValue(() => withSpring(rawAim.get()[key], SPRING_CONFIG));
}

/** Runs the sensors while the screen is visible. Re-renders only when `status` or `turn` changes. */
export function useCompass(position: Coordinates, azimuthDeg: number): Compass {
  const services = useServices();
  const isFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background',
  );
  const [status, setStatus] = useState<CompassStatus | null>(null);
  const [turn, setTurn] = useState<Turn | null>(null);
  const [restartCount, setRestartCount] = useState(0);
  const rawAim = useSharedValue<Aim>({ headingDeg: 0, altitudeDeg: 0, rollDeg: 0 });
  const aim = {
    headingDeg: useSmoothedAngle(rawAim, 'headingDeg'),
    altitudeDeg: useSmoothedAngle(rawAim, 'altitudeDeg'),
    rollDeg: useSmoothedAngle(rawAim, 'rollDeg'),
  };

  useEffect(() => {
    if (!isFocused || !isInForeground) return;
    // Reading a shared value blocks on the UI thread, so the last sample is also kept here.
    let lastAim = rawAim.get();
    let lastTurn: Turn | null = null;
    return startCompassSession(services, position, {
      onStatus: setStatus,
      onAim({ headingDeg, altitudeDeg, rollDeg }) {
        lastAim = {
          headingDeg: unwrapAngle(headingDeg, lastAim.headingDeg),
          altitudeDeg,
          rollDeg: unwrapAngle(rollDeg, lastAim.rollDeg),
        };
        rawAim.set(lastAim);
        const nextTurn = getTurn(headingDeg, azimuthDeg, lastTurn);
        if (nextTurn !== lastTurn) setTurn(nextTurn);
        lastTurn = nextTurn;
      },
    });
  }, [azimuthDeg, isFocused, isInForeground, position, rawAim, restartCount, services]);

  const isLive = status === 'calibrated' || status === 'uncalibrated';
  return {
    status,
    aim: isLive ? aim : null,
    turn: isLive ? turn : null,
    restart: () => setRestartCount((count) => count + 1),
  };
}
