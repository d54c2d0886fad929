/** Formats a widget state. The text names dates and clock times only, so it is true at any time. */
import type { Place } from '../../database/place';
import type { Milestone } from '../eclipse';
import { joinDetails, type Formatter } from '../i18n/formatter';
import type { Observation } from '../places/observation';
import { BLANK_SNAPSHOT } from './emptyTimeline';
import type { WidgetSnapshot } from './widget';
import type { EventState, WidgetState } from './widgetState';

type SnapshotContent = Omit<WidgetSnapshot, 'startMs'>;

function formatSuffix(...parts: (string | null | false)[]): string {
  const details = joinDetails(...parts);
  return details && ` · ${details}`;
}

/** Splits "10:45 AM" into its digits and its day period, which is empty on a 24-hour clock. */
function splitClockTime(clockTime: string): { value: string; unit: string } {
  const [value = '', unit = ''] = clockTime.split(/\s/);
  return { value, unit };
}

function describeEvent(formatter: Formatter, observation: Observation): SnapshotContent {
  const { t, formatEventDate, formatExtent, formatVerdict } = formatter;
  const { eventId, circumstances } = observation;
  const { isAtEdge, status } = circumstances;
  return {
    ...BLANK_SNAPSHOT,
    eventId,
    status: t(isAtEdge ? 'eclipse.atEdge' : `eclipse.status.${status}`),
    statusSuffix: formatSuffix(
      isAtEdge && status === 'total' ? formatVerdict(circumstances) : formatExtent(circumstances),
    ),
    footnote: formatEventDate(eventId, 'short'),
  };
}

function describeTargetDate(formatter: Formatter, observation: Observation, target: Milestone) {
  const { utcOffsetMin } = observation;
  const date = formatter.formatDate(target.timeMs, utcOffsetMin, 'short');
  return {
    message: date,
    footnote: joinDetails(date, formatter.formatTime(target.timeMs, utcOffsetMin)),
  };
}

function describeNextEvent(
  formatter: Formatter,
  { observation, countdown }: EventState,
  passedPlace: Place,
) {
  const { t, formatEventDate, formatPlaceName } = formatter;
  const placeName = formatPlaceName(observation.place);
  return {
    phaseLabel: t('widget.nextEclipse'),
    footnoteSuffix: formatSuffix(placeName !== formatPlaceName(passedPlace) && placeName),
    ...(countdown.kind === 'counting'
      ? describeTargetDate(formatter, observation, countdown.target)
      : {
          message: formatEventDate(observation.eventId, 'short'),
          footnote: t('eclipse.status.none'),
        }),
  };
}

/** The content of `state` without a day count or a timer. */
export function describeState(formatter: Formatter, state: WidgetState): SnapshotContent {
  const { t, formatUtcOffset } = formatter;
  const { observation, countdown, upcomingMilestone, next } = state;
  const content = describeEvent(formatter, observation);
  if (next) {
    return {
      ...content,
      status: t('eclipse.passed'),
      statusSuffix: '',
      ...describeNextEvent(formatter, next, observation.place),
    };
  }
  switch (countdown.kind) {
    case 'passed':
      return { ...content, message: t('eclipse.passed') };
    case 'notVisible':
      return { ...content, message: t('eclipse.notVisible.action') };
    case 'counting':
      return {
        ...content,
        ...describeTargetDate(formatter, observation, countdown.target),
        phaseLabel: t(`eclipse.milestone.${countdown.target.id}`),
        footnoteSuffix: formatSuffix(formatUtcOffset(observation.utcOffsetMin)),
        nextContactIndex: observation.circumstances.milestones.findIndex(
          (milestone) => milestone === upcomingMilestone,
        ),
      };
  }
}

/** The fields that replace those of `describeState` in the last 24 hours before `target`. */
export function describeTimer(formatter: Formatter, observation: Observation, target: Milestone) {
  const { t, formatTime } = formatter;
  const { circumstances, utcOffsetMin } = observation;
  const { status, c2, c3 } = circumstances;
  const formatExactTime = (timeMs: number) => formatTime(timeMs, utcOffsetMin, 'second');
  const isInTotality = status === 'total' && target.timeMs > c2 && target.timeMs <= c3;
  return {
    ...splitClockTime(formatTime(target.timeMs, utcOffsetMin)),
    message: '',
    footnote:
      isInTotality && target.id !== 'sunrise'
        ? `${splitClockTime(formatExactTime(c2)).value}–${formatExactTime(target.timeMs)}`
        : t('widget.atTime', { time: formatExactTime(target.timeMs) }),
    timer: { label: t(`widget.countdownTo.${target.id}`), targetMs: Math.ceil(target.timeMs) },
  };
}
