import type { Language } from '../../constants/languages';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../../constants/units';
import type { TimeWindow } from '../eclipse';
import { getI18n } from '../i18n/i18n';
import type { NotificationService } from '../notifications/notifications';

const NOTIFICATION_ID = 'cue:glassesOn';
const SCHEDULING_LEAD_MS = 10 * MS_PER_MINUTE;
const RETRY_INTERVAL_MS = 5 * MS_PER_SECOND;

export type BackupStatus = 'idle' | 'scheduling' | 'scheduled' | 'notPermitted' | 'failed';

interface Attempt {
  offWindow: TimeWindow;
  language: Language;
  startedMs: number;
  status: BackupStatus;
}

/** Keeps a "glasses on" notification scheduled, because a suspended app cannot speak. */
export function createBackupNotification(notifications: NotificationService) {
  let attempt: Attempt | null = null;
  /** Serialises native calls, so that the last request for NOTIFICATION_ID takes effect. */
  let queue = Promise.resolve();

  async function scheduleNotification({ offWindow, language }: Attempt): Promise<BackupStatus> {
    if ((await notifications.getPermission()) !== 'granted') return 'notPermitted';
    if (!(await notifications.hasExactAlarmPermission())) return 'notPermitted';
    const { t } = getI18n(language);
    await notifications.schedule({
      id: NOTIFICATION_ID,
      timeMs: offWindow.endMs,
      title: t('cues.live.glassesOn'),
      body: t('glasses.reason.afterTotality'),
      isTimeCritical: true,
    });
    return 'scheduled';
  }

  function startAttempt(next: Attempt): void {
    attempt = next;
    queue = queue.then(async () => {
      next.status = await scheduleNotification(next).catch(() => 'failed' as const);
    });
  }

  function discardAttempt(nowMs: number): void {
    // Once the window has opened, glasses may be off, so the notification is left to fire.
    if (attempt && nowMs < attempt.offWindow.startMs) {
      // A failed cancellation leaves a redundant "glasses on", which is harmless.
      queue = queue.then(() => notifications.cancel(NOTIFICATION_ID)).catch(() => undefined);
    }
    attempt = null;
  }

  function isAttemptCurrent(offWindow: TimeWindow, language: Language, nowMs: number): boolean {
    if (attempt?.offWindow.endMs !== offWindow.endMs) return false;
    if (attempt.language !== language) return false;
    const isUnsuccessful = attempt.status === 'failed' || attempt.status === 'notPermitted';
    return !isUnsuccessful || Math.abs(nowMs - attempt.startedMs) < RETRY_INTERVAL_MS;
  }

  return {
    /** Schedules for the end of `offWindow`, or for nothing when it is null. */
    syncSchedule(offWindow: TimeWindow | null, language: Language, nowMs: number): BackupStatus {
      if (
        !offWindow ||
        nowMs < offWindow.startMs - SCHEDULING_LEAD_MS ||
        nowMs >= offWindow.endMs
      ) {
        discardAttempt(nowMs);
      } else if (!isAttemptCurrent(offWindow, language, nowMs)) {
        startAttempt({ offWindow, language, startedMs: nowMs, status: 'scheduling' });
      }
      return attempt?.status ?? 'idle';
    },
  };
}
