import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { PermissionState } from '../../services/device/permission';
import { watchFreshFixes } from '../../services/eclipseDay/fixWatch';
import type { EclipseDaySession } from '../../services/eclipseDay/session';
import { useServices } from '../root/appContext';

export interface PositionTracking {
  /** Undefined until it has been read. */
  locationPermission: PermissionState | undefined;
  /** Asks for the permission and restarts the location watch. */
  requestLocation: () => Promise<void>;
}

/** Feeds fixes to `session` while `isEnabled`. Never prompts unless `requestLocation` is called. */
export function usePositionTracking(
  session: EclipseDaySession,
  isEnabled: boolean,
): PositionTracking {
  const { clock, location } = useServices();
  const [requestCount, setRequestCount] = useState(0);
  const isFixStale = useStore(session.store, ({ live }) => live?.fixStatus === 'stale');
  const { data: locationPermission, refetch } = useQuery({
    queryKey: ['eclipseDay', 'locationPermission'],
    queryFn: () => location.getPermission(),
  });

  // Another screen may have obtained the permission in the meantime.
  useEffect(() => {
    if (isEnabled) void refetch();
  }, [isEnabled, refetch]);

  // The system can end a watch without notice, so a stale fix or a new request restarts it.
  useEffect(() => {
    if (!isEnabled || locationPermission !== 'granted') return;
    // A rejected watch leaves the session without a fix, which Live reports with a retry button.
    const watch = watchFreshFixes(location, clock, (fix) => session.receiveFix(fix)).catch(
      () => null,
    );
    return () => void watch.then((unsubscribe) => unsubscribe?.());
  }, [clock, isEnabled, isFixStale, location, locationPermission, requestCount, session]);

  return useMemo(
    () => ({
      locationPermission,
      requestLocation: async () => {
        await location.requestPermission();
        await refetch();
        setRequestCount((count) => count + 1);
      },
    }),
    [location, locationPermission, refetch],
  );
}
