/**
 * The iOS build evaluates this file with every npm package emptied, Babel's helpers included.
 * Neither it nor its imports can use a package or a default import.
 */
import { APP_NAME } from '../../constants/app';
import type { Language } from '../../constants/languages';
import { SKY_COLORS } from '../../constants/theme';
import { widget } from '../../constants/translations/widget';
import { WIDGET_CORONA_EXTENT } from '../../constants/widget';
import type { WidgetSummary, WidgetTimeline } from './widget';

export const BLANK_SNAPSHOT = {
  status: '',
  statusSuffix: '',
  phaseLabel: '',
  value: '',
  unit: '',
  message: '',
  footnote: '',
  footnoteSuffix: '',
  nextContactIndex: -1,
};

/** The timeline before a place is chosen. */
export function createEmptyTimeline(language: Language, startMs: number): WidgetTimeline {
  const moon = { x: 0, y: 0, radius: 1.04 / WIDGET_CORONA_EXTENT, color: SKY_COLORS.moon };
  const summary: WidgetSummary = {
    cityName: APP_NAME,
    smallNameSize: 17,
    wideNameSize: 20,
    drawing: { hasCorona: true, clipRadius: 1, disks: [moon] },
    drawingLabel: widget[language].name,
    contactsHeading: '',
    contacts: [],
    nextContactLabel: '',
  };
  return {
    summaries: { none: summary },
    snapshots: [{ ...BLANK_SNAPSHOT, ...widget[language].empty, eventId: 'none', startMs }],
  };
}
