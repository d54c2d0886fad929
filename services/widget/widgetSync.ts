import type { Database } from '../../database';
import type { Clock } from '../clock/clock';
import { createFormatter } from '../i18n/formatter';
import { buildTimeline } from './timeline';
import type { WidgetService, WidgetTimeline } from './widget';

/** Keeps the build out of the first paint and of the transition that follows a change. */
const SYNC_DELAY_MS = 600;
const RETRY_DELAY_MS = 5000;

interface WidgetSync {
  /** Writes at once, unless the widget already has the current timeline. */
  flush: () => void;
  stop: () => void;
}

/** Omits the start of the first snapshot, which is merely the time of the build. */
function getFingerprint({ summaries, snapshots: [first, ...rest] }: WidgetTimeline): string {
  return JSON.stringify([summaries, { ...first, startMs: 0 }, rest]);
}

/** Writes the timeline once, then whenever it changes, until `stop` is called. */
export function startWidgetSync(
  { clock, widget }: { clock: Clock; widget: WidgetService },
  { settings, selections }: Pick<Database, 'settings' | 'selections'>,
): WidgetSync {
  let writtenFingerprint: string | null = null;
  let builtAtMs = -Infinity;
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function scheduleFlush(delayMs: number): void {
    clearTimeout(timeout);
    if (!isStopped) timeout = setTimeout(flush, delayMs);
  }

  async function writeIfChanged(): Promise<void> {
    builtAtMs = clock.getTimeMs();
    const input = {
      formatter: createFormatter(settings.getState()),
      selections: selections.getState(),
      eventOverride: settings.getState().eventOverride,
    };
    const timeline = buildTimeline(input, builtAtMs);
    const fingerprint = getFingerprint(timeline);
    if (fingerprint === writtenFingerprint) return;
    writtenFingerprint = fingerprint;
    await widget.writeTimeline(timeline);
  }

  function flush(): void {
    clearTimeout(timeout);
    writeIfChanged().catch(() => {
      writtenFingerprint = null;
      scheduleFlush(RETRY_DELAY_MS);
    });
  }

  /** A timeline has no snapshots for the time before its build. */
  function handleClockTick(): void {
    if (clock.getTimeMs() < builtAtMs) flush();
  }

  const unsubscribers = [
    settings.subscribe(() => scheduleFlush(SYNC_DELAY_MS)),
    selections.subscribe(() => scheduleFlush(SYNC_DELAY_MS)),
    clock.subscribe(handleClockTick),
  ];
  scheduleFlush(SYNC_DELAY_MS);

  return {
    flush,
    stop() {
      isStopped = true;
      clearTimeout(timeout);
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}
