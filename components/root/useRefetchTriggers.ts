import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { ConnectivityService } from '../../services/connectivity/connectivity';

/** Reports reconnection and foregrounding to React Query, which detects neither on a phone. */
export function useRefetchTriggers(connectivity: ConnectivityService): void {
  useEffect(
    () => connectivity.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
    [connectivity],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
