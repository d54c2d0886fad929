import { useDeferredValue, type ReactNode } from 'react';

/** False during a component's first render, and true from the deferred render that follows. */
export function useHasPainted(): boolean {
  return useDeferredValue(true, false);
}

/** Defers children that load a large table, so that the rest of the screen appears at once. */
export function AfterFirstPaint({ children }: { children: ReactNode }) {
  return useHasPainted() ? children : null;
}
