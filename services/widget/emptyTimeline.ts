/** The iOS build evaluates this file without npm packages, so it reads the catalogue directly. */
import { EVENT_IDS } from '../../constants/eclipses';
import type { Language } from '../../constants/languages';
import { widget } from '../../constants/translations/widget';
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
  const [eventId] = EVENT_IDS;
  const summary: WidgetSummary = {
    cityName: 'Umbraline',
    smallNameSize: 17,
    wideNameSize: 20,
    drawing: { hasCorona: true, clipRadius: 1, disks: [] },
    drawingLabel: widget[language].name,
    contactsHeading: '',
    contacts: [],
    nextContactLabel: '',
  };
  return {
    summaries: { [eventId]: summary },
    snapshots: [{ ...BLANK_SNAPSHOT, ...widget[language].empty, eventId, startMs }],
  };
}
