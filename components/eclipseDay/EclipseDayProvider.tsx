import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useMemo, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { shouldKeepAwake, shouldTrackPosition } from '../../services/eclipseDay/powerPolicy';
import { createEclipseDaySession } from '../../services/eclipseDay/session';
import { useDatabase, useServices, useSetting } from '../root/appContext';
import { useClockValue } from '../root/useClockValue';
import { EclipseDayContext } from './eclipseDayContext';
import { useKeepAwake } from './useKeepAwake';
import { usePositionTracking } from './usePositionTracking';

/** Mounted above the navigator, so that the cues continue on every screen. */
export function EclipseDayProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const database = useDatabase();
  const [session] = useState(() => createEclipseDaySession(services, database));
  const circumstances = useStore(session.store, ({ live }) => live?.observation.circumstances);
  const { isGlassesOnPending } = useStore(database.cueState);
  const isEclipseDay = circumstances !== undefined;
  const areCuesActive = (useSetting('cuesEnabled') || isGlassesOnPending) && isEclipseDay;
  const isSkyActive = usePathname() === '/sky' && isEclipseDay;

  useEffect(() => session.start(), [session]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      session.setForeground(state === 'active'),
    );
    return () => subscription.remove();
  }, [session]);

  useEffect(() => {
    if (areCuesActive) services.speech.prepare();
  }, [areCuesActive, services]);

  const activity = { circumstances, isSkyActive, areCuesActive };
  const isKeepingAwake = useClockValue((nowMs) => shouldKeepAwake(activity, nowMs));
  useKeepAwake('eclipseDay', isKeepingAwake);

  const isTracking = useClockValue((nowMs) => shouldTrackPosition(activity, nowMs));
  const tracking = usePositionTracking(session, isTracking);

  // A one-time location permission, given when the cues were enabled, has expired by the day.
  const renewLocationPermission = useEffectEvent(() => {
    if (areCuesActive) void tracking.requestLocation();
  });
  useEffect(() => {
    if (isEclipseDay) renewLocationPermission();
  }, [isEclipseDay]);

  const context = useMemo(() => ({ session, ...tracking }), [session, tracking]);
  return <EclipseDayContext value={context}>{children}</EclipseDayContext>;
}
