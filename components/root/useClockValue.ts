import { useSyncExternalStore } from 'react';

import { useServices } from './appContext';

/**
 * Derives a value from the clock and re-renders only when that value changes. `selectValue` must
 * return a quantised primitive or a stable reference, never the raw time or a new object.
 */
export function useClockValue<Value>(selectValue: (nowMs: number) => Value): Value {
  const { clock } = useServices();
  return useSyncExternalStore(clock.subscribe, () => selectValue(clock.getTimeMs()));
}
