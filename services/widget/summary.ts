import { joinDetails, type Formatter } from '../i18n/formatter';
import { clamp } from '../math/clamp';
import type { Observation } from '../places/observation';
import { createEclipseDrawing, createMilestoneGlyph } from './drawings';
import type { WidgetSummary } from './widget';

/** The width available to the name, in points. */
const SMALL_NAME_WIDTH = 90;
const WIDE_NAME_WIDTH = 170;
const MEAN_CHARACTER_WIDTH_EM = 0.58;
const MIN_NAME_SIZE = 13;
const MAX_NAME_SIZE = 20;

/** The size at which `name` fits one line. At the minimum size it wraps to a second line. */
function getNameSize(name: string, width: number): number {
  const fittingSize = Math.floor(width / (name.length * MEAN_CHARACTER_WIDTH_EM));
  return clamp(fittingSize, MIN_NAME_SIZE, MAX_NAME_SIZE);
}

export function createSummary(formatter: Formatter, observation: Observation): WidgetSummary {
  const { t, formatEventDate, formatTime, formatUtcOffset, formatVerdict } = formatter;
  const { eventId, place, circumstances, utcOffsetMin } = observation;
  const cityName = formatter.formatPlaceName(place);
  return {
    cityName,
    smallNameSize: getNameSize(cityName, SMALL_NAME_WIDTH),
    wideNameSize: getNameSize(cityName, WIDE_NAME_WIDTH),
    drawing: createEclipseDrawing(observation),
    drawingLabel: t('eclipse.drawing', { place: cityName, verdict: formatVerdict(circumstances) }),
    contactsHeading: joinDetails(
      formatEventDate(eventId, 'short'),
      t('eclipse.localTime', { offset: formatUtcOffset(utcOffsetMin) }),
    ),
    contacts: circumstances.milestones.map((milestone) => ({
      label: t(`eclipse.milestone.${milestone.id}`),
      time: milestone.isVisible
        ? formatTime(milestone.timeMs, utcOffsetMin, 'second')
        : t('eclipse.belowHorizon'),
      isVisible: milestone.isVisible,
      glyph: createMilestoneGlyph(observation, milestone),
    })),
    nextContactLabel: t('widget.nextContact'),
  };
}
