import type { EventId } from '../../constants/eclipses';
import type { Place } from '../../database/place';
import type { LocaleSettings } from '../../database/settings';
import { createFormatter } from '../../services/i18n/formatter';
import { buildTimeline } from '../../services/widget/timeline';
import type { WidgetTimeline } from '../../services/widget/widget';

interface TimelineOptions extends Partial<LocaleSettings> {
  eventOverride?: EventId | null;
  builtAt?: string | number;
}

/** Builds the timeline with `place` selected for both events, or with no place when it is null. */
export function buildTestTimeline(
  place: Place | null,
  options: TimelineOptions = {},
): WidgetTimeline {
  const {
    language = 'en',
    timeFormat = '24',
    eventOverride = null,
    builtAt = '2027-01-08T12:00:00Z',
  } = options;
  const formatter = createFormatter({ language, timeFormat });
  const selections = new Map(place ? [['2027-08-02', place]] : []);
  return buildTimeline({ formatter, selections, eventOverride }, new Date(builtAt).getTime());
}
