import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Database } from '../../database';
import type { Clock } from '../clock/clock';
import type { LocationFix } from '../location/location';
import { createCuePlayer, type CueServices } from './cuePlayer';
import { createGlassesOnHold, getLiveState, type LiveState } from './liveState';
import { applyFix, type Position } from './position';

export interface SessionState {
  live: LiveState | null;
  isForeground: boolean;
  hasBackupFailed: boolean;
}

/** Evaluates the live state once per input change and gives it to both the screen and the cues. */
export function createEclipseDaySession(
  services: CueServices & { clock: Clock },
  database: Database,
) {
  const { clock } = services;
  const cuePlayer = createCuePlayer(services, database);
  const holdGlassesOn = createGlassesOnHold();
  let position: Position | null = null;

  function readLiveState(nowMs: number): LiveState | null {
    return getLiveState(database.selections.getState(), position, nowMs);
  }

  const store = createStore<SessionState>(() => ({
    live: readLiveState(clock.getTimeMs()),
    isForeground: true,
    hasBackupFailed: false,
  }));

  function updateState(): void {
    const nowMs = clock.getTimeMs();
    const previous = store.getState();
    const live = holdGlassesOn(readLiveState(nowMs), nowMs);
    if (!shallow(live, previous.live)) store.setState({ live });

    const backupStatus = cuePlayer.playDueCue(live, previous.isForeground, nowMs);
    const hasBackupFailed = backupStatus === 'failed';
    if (backupStatus !== 'scheduling' && hasBackupFailed !== previous.hasBackupFailed) {
      store.setState({ hasBackupFailed });
    }
  }

  /** Prevents "glasses on" when the app is next opened on a later day. */
  function discardExpiredCue(): void {
    if (database.cueState.getState().isGlassesOnPending && !readLiveState(clock.getTimeMs())) {
      database.cueState.update({ isGlassesOnPending: false });
    }
  }

  return {
    store,
    /** Returns a function that stops the session. */
    start(): () => void {
      discardExpiredCue();
      const unsubscribers = [
        database.selections.subscribe(updateState),
        clock.subscribe(() => {
          if (!store.getState().isForeground) discardExpiredCue();
          updateState();
        }),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    receiveFix(fix: LocationFix): void {
      position = applyFix(position, fix, clock.getTimeMs());
      updateState();
    },
    setForeground(isForeground: boolean): void {
      if (isForeground) discardExpiredCue();
      store.setState({ isForeground });
      updateState();
    },
  };
}

export type EclipseDaySession = ReturnType<typeof createEclipseDaySession>;
