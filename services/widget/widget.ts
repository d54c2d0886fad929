/** What the app hands to the home-screen widget. All text is translated; empty text is hidden. */
import type { EventId } from '../../constants/eclipses';

export interface WidgetDisk {
  x: number;
  y: number;
  radius: number;
  color: string;
}

/** A square that spans −1..1 on both axes, with y pointing down. */
export interface WidgetDrawing {
  /** The corona image fills the square, behind the disks. */
  hasCorona: boolean;
  /** The disks are clipped to a centred circle of this radius. */
  clipRadius: number;
  /** In painting order. */
  disks: WidgetDisk[];
}

export interface WidgetContact {
  label: string;
  time: string;
  isVisible: boolean;
  glyph: WidgetDrawing;
}

/** The content that all snapshots of one event share. */
export interface WidgetSummary {
  cityName: string;
  /** Font sizes of `cityName`, in points: in the small size, and in the other two. */
  smallNameSize: number;
  wideNameSize: number;
  drawing: WidgetDrawing;
  drawingLabel: string;
  contactsHeading: string;
  contacts: WidgetContact[];
  /** Spoken before the contact at `nextContactIndex`. */
  nextContactLabel: string;
}

/** What the widget shows from `startMs` until the next snapshot starts. */
export interface WidgetSnapshot {
  /** An integer: the iOS library drops an entry with a fractional timestamp. */
  startMs: number;
  /** The key of the summary. It is 'none' before a place is chosen. */
  eventId: EventId | 'none';
  status: string;
  /** Each suffix is appended to its line in the medium and large sizes. */
  statusSuffix: string;
  phaseLabel: string;
  value: string;
  unit: string;
  /** Set when there is no `value`. */
  message: string;
  footnote: string;
  footnoteSuffix: string;
  /** Replaces `phaseLabel`, `value` and `unit` where the system can stop a timer at zero. */
  timer?: { label: string; targetMs: number };
  /** Index into the summary's contacts, or −1. */
  nextContactIndex: number;
}

export interface WidgetTimeline {
  summaries: Partial<Record<WidgetSnapshot['eventId'], WidgetSummary>>;
  /** Never empty, and in ascending order of `startMs`. */
  snapshots: WidgetSnapshot[];
}

export interface WidgetEntry {
  snapshot: WidgetSnapshot;
  summary: WidgetSummary;
}

export interface WidgetService {
  /** The home screen that hosts the widget. */
  getPlatform(): 'ios' | 'android';
  /** Replaces the stored timeline and redraws every placed widget. */
  writeTimeline(timeline: WidgetTimeline): Promise<void>;
}

/** The last entry that has started at `nowMs`, or the first when none has. */
export function getCurrentEntry(
  { snapshots, summaries }: WidgetTimeline,
  nowMs: number,
): WidgetEntry {
  const snapshot = snapshots.findLast(({ startMs }) => startMs <= nowMs) ?? snapshots[0]!;
  return { snapshot, summary: summaries[snapshot.eventId]! };
}
