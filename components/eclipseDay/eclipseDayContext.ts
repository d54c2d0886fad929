import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { EclipseDaySession, SessionState } from '../../services/eclipseDay/session';
import type { PositionTracking } from './usePositionTracking';

interface EclipseDayContextValue extends PositionTracking {
  session: EclipseDaySession;
}

export const EclipseDayContext = createContext<EclipseDayContextValue | null>(null);

export function useEclipseDay(): EclipseDayContextValue {
  const value = use(EclipseDayContext);
  if (!value) throw new Error('useEclipseDay must be called inside EclipseDayProvider');
  return value;
}

export function useSessionState(): SessionState {
  return useStore(useEclipseDay().session.store);
}
