import { useEffect, useEffectEvent, useState } from 'react';

import { getVibrationPattern } from '../../services/eclipseDay/cueSchedule';
import { createCueTracker } from '../../services/eclipseDay/cueTracker';
import type { Rehearsal, RehearsalCueId } from '../../services/eclipseDay/rehearsal';
import { useEclipseDay } from '../eclipseDay/eclipseDayContext';
import { useServices } from '../root/appContext';
import { useFormatter } from '../root/LocaleProvider';

type LineId = RehearsalCueId | 'intro';

/** Speaks `rehearsal` by the clock in scope, calls `onEnd` after it, and returns the last line. */
export function useRehearsalCues(rehearsal: Rehearsal, onEnd: () => void): string {
  const { clock, speech, vibration } = useServices();
  const { session } = useEclipseDay();
  const { t, language } = useFormatter();
  const [lineId, setLineId] = useState<LineId>('intro');
  const formatLine = (id: LineId) => t('cues.rehearsalLine', { line: t(`cues.rehearsal.${id}`) });
  const speakLine = useEffectEvent((id: LineId) => speech.speak(formatLine(id), language));
  const endRehearsal = useEffectEvent(onEnd);

  useEffect(() => {
    const tracker = createCueTracker<RehearsalCueId>();
    // From C1 the speech engine belongs to the live cues, which must not be interrupted.
    const isEclipseInProgress = () => session.store.getState().live?.isInProgress;
    speakLine('intro');
    const unsubscribe = clock.subscribe(() => {
      if (isEclipseInProgress()) return;
      const nowMs = clock.getTimeMs();
      if (nowMs < rehearsal.startMs || nowMs >= rehearsal.endMs) return endRehearsal();
      const id = tracker.takeDueCue(rehearsal.cues, nowMs);
      if (!id) return;
      setLineId(id);
      speakLine(id);
      vibration.vibrate(getVibrationPattern(id));
    });
    return () => {
      unsubscribe();
      if (!isEclipseInProgress()) speech.stop();
    };
  }, [clock, rehearsal, session, speech, vibration]);

  return formatLine(lineId);
}
