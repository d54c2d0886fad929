import { AppState } from 'react-native';

import type { Clock } from './clock';

const TICK_INTERVAL_MS = 200;

export function createSystemClock(): Clock {
  const listeners = new Set<() => void>();
  let timer: ReturnType<typeof setInterval> | undefined;

  function notifyListeners(): void {
    listeners.forEach((listener) => listener());
  }

  AppState.addEventListener('change', notifyListeners);

  return {
    getTimeMs: () => Date.now(),
    subscribe(listener) {
      if (listeners.size === 0) timer = setInterval(notifyListeners, TICK_INTERVAL_MS);
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) clearInterval(timer);
      };
    },
  };
}
