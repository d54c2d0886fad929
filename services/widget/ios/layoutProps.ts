import { WIDGET_COLORS, WIDGET_HOME_URL } from '../../../constants/widget';
import type { WidgetSnapshot, WidgetSummary, WidgetTimeline } from '../widget';

export interface SharedLayoutProps {
  summary: WidgetSummary;
  colors: typeof WIDGET_COLORS;
  url: string;
}

/** Stored in a property list, which cannot hold null. */
export interface LayoutProps {
  snapshot: WidgetSnapshot;
  /** `SharedLayoutProps` as JSON: each entry then costs one native string, not dozens of objects. */
  sharedJson: string;
}

export function listLayoutProps({ summaries, snapshots }: WidgetTimeline): LayoutProps[] {
  const sharedJsonByEvent = new Map<string, string>();
  for (const [eventId, summary] of Object.entries(summaries)) {
    const shared: SharedLayoutProps = { summary, colors: WIDGET_COLORS, url: WIDGET_HOME_URL };
    sharedJsonByEvent.set(eventId, JSON.stringify(shared));
  }
  return snapshots.map((snapshot) => ({
    snapshot,
    sharedJson: sharedJsonByEvent.get(snapshot.eventId)!,
  }));
}
