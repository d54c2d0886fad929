import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

/**
 * Returns a stable function that calls `navigate`, then ignores calls until the screen regains
 * focus. The router queues its actions, so a double tap would otherwise navigate twice.
 */
export function useNavigateOnce(): (navigate: () => void) => void {
  const hasNavigated = useRef(false);
  useFocusEffect(
    useCallback(() => {
      hasNavigated.current = false;
    }, []),
  );
  return useCallback((navigate) => {
    if (hasNavigated.current) return;
    hasNavigated.current = true;
    navigate();
  }, []);
}
