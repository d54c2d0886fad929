import { MS_PER_MINUTE } from '../../constants/units';
import type { Observer } from './observer';
import { getSkyGeometry, type SkyGeometry } from './skyGeometry';
import type { Circumstances, Milestone } from './types';

/** At C1 and C4 the disks only touch, so their glyphs show a moment this far inside the eclipse. */
const CONTACT_INSET_MS = 12 * MS_PER_MINUTE;

interface MilestoneGeometry {
  geometry: SkyGeometry;
  isTotality: boolean;
  /** Direction of the last or first bead of sunlight, in radians clockwise from the x axis. */
  beadAngle: number;
}

function getDepictedTimeMs({ id, timeMs }: Milestone, maxMs: number): number {
  if (id === 'c1') return Math.min(timeMs + CONTACT_INSET_MS, maxMs);
  if (id === 'c4') return Math.max(timeMs - CONTACT_INSET_MS, maxMs);
  return timeMs;
}

/** What the glyph of `milestone` depicts. */
export function getMilestoneGeometry(
  circumstances: Circumstances,
  observer: Observer,
  milestone: Milestone,
): MilestoneGeometry {
  const timeMs = getDepictedTimeMs(milestone, circumstances.max ?? milestone.timeMs);
  const geometry = getSkyGeometry(circumstances.eventId, observer, timeMs);
  return {
    geometry,
    isTotality: circumstances.status === 'total' && milestone.id !== 'c1' && milestone.id !== 'c4',
    beadAngle: Math.atan2(-geometry.moonY, -geometry.moonX),
  };
}
