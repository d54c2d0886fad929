import type { Database } from '../../database';
import type { AppServices } from '../appServices';
import { createFormatter } from '../i18n/formatter';
import { createBackupNotification, type BackupStatus } from './backupNotification';
import { getVibrationPattern, listCues, type CueId } from './cueSchedule';
import { createCueTracker } from './cueTracker';
import { getGlassesOffWindow } from './glasses';
import type { LiveState } from './liveState';

export type CueServices = Pick<AppServices, 'speech' | 'vibration' | 'notifications'>;

/** Turns successive live states into speech, vibration and the backup notification. */
export function createCuePlayer(services: CueServices, { settings, cueState }: Database) {
  const tracker = createCueTracker<CueId>();
  const backup = createBackupNotification(services.notifications);
  let wereGlassesOff = false;

  function announceCue(id: CueId | 'glassesOff', live: LiveState | null): void {
    const { t, language, formatPlaceName } = createFormatter(settings.getState());
    const cue = t(`cues.live.${id}`);
    const text =
      live && live.fixStatus !== 'trusted' && id !== 'glassesOn'
        ? `${formatPlaceName(live.observation.place)}: ${cue}`
        : cue;
    services.speech.speak(text, language);
    services.vibration.vibrate(getVibrationPattern(id));
  }

  function syncBackup(live: LiveState | null, nowMs: number): BackupStatus {
    const { cuesEnabled, language } = settings.getState();
    const isRequired = live?.fixStatus === 'trusted' && (cuesEnabled || live.glasses === 'off');
    const offWindow = isRequired
      ? getGlassesOffWindow(live.observation.circumstances, live.excessLagMs)
      : null;
    return backup.syncSchedule(offWindow, language, nowMs);
  }

  function takeDueCue(live: LiveState, backupStatus: BackupStatus, nowMs: number): CueId | null {
    const { observation, fixStatus, glasses, excessLagMs } = live;
    const cues = listCues(observation.circumstances, fixStatus === 'trusted', excessLagMs);
    const readyCues = cues.filter(({ id }) => {
      // These imply that glasses are off, so they must not follow "glasses on".
      if (id === 'totalMaximum' || id === 'warning') return glasses === 'off';
      // The wording of the totality cue depends on the outcome of scheduling, so it waits for it.
      return id !== 'totality' || backupStatus !== 'scheduling';
    });
    return tracker.takeDueCue(readyCues, nowMs);
  }

  return {
    playDueCue(live: LiveState | null, isForeground: boolean, nowMs: number): BackupStatus {
      const { cuesEnabled } = settings.getState();
      const { isGlassesOnPending } = cueState.getState();
      const areGlassesOff = live?.glasses === 'off';
      const backupStatus = syncBackup(live, nowMs);
      const dueId = live && cuesEnabled ? takeDueCue(live, backupStatus, nowMs) : null;

      if (areGlassesOff && cuesEnabled && !isGlassesOnPending) {
        cueState.update({ isGlassesOnPending: true });
      }
      if (isGlassesOnPending && !areGlassesOff) {
        announceCue('glassesOn', live);
        cueState.update({ isGlassesOnPending: false });
      } else if (dueId === 'totality') {
        const canSayGlassesOff = areGlassesOff && isForeground && backupStatus === 'scheduled';
        announceCue(canSayGlassesOff ? 'glassesOff' : 'totality', live);
      } else if (dueId) {
        announceCue(dueId, live);
      } else if (wereGlassesOff && !areGlassesOff) {
        // With cues disabled, an observer who read "Glasses off" is no longer watching the screen.
        services.vibration.vibrate(getVibrationPattern('glassesOn'));
      }
      wereGlassesOff = areGlassesOff;
      return backupStatus;
    },
  };
}
