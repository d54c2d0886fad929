import { useStore } from 'zustand';

import { MS_PER_SECOND } from '../../constants/units';
import type { MilestoneId } from '../../services/eclipse';
import type { PreviewPlayback } from './usePreviewPlayback';
import type { VisibleObservation } from './viewProps';

/** The milestone that the readout shows, to the nearest second. */
export function usePreviewMilestoneId(
  { circumstances }: VisibleObservation,
  playback: PreviewPlayback,
): MilestoneId | undefined {
  return useStore(
    playback.readout,
    (readoutMs) =>
      circumstances.milestones.find(
        ({ timeMs }) => Math.abs(timeMs - readoutMs) < MS_PER_SECOND / 2,
      )?.id,
  );
}
