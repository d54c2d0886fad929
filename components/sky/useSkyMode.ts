import { useState } from 'react';

export type SkyMode = 'live' | 'preview' | 'rehearsal';

/**
 * During the eclipse Sky opens on Live, at C1 and on every return to it. Outside the eclipse,
 * leaving the screen ends a rehearsal.
 */
export function useSkyMode(isInProgress: boolean, isVisible: boolean) {
  const [mode, setMode] = useState<SkyMode>('live');
  const [previous, setPrevious] = useState({ isInProgress, isVisible });
  if (previous.isInProgress !== isInProgress || previous.isVisible !== isVisible) {
    setPrevious({ isInProgress, isVisible });
    if (isInProgress) setMode('live');
    else if (mode === 'rehearsal') setMode('preview');
  }
  return [mode, setMode] as const;
}
