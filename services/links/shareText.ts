import type { EventId } from '../../constants/eclipses';
import type { SavedSpot } from '../../database/savedSpots';
import { joinDetails, type Formatter } from '../i18n/formatter';
import { getObservation, type Observation } from '../places/observation';
import { getSavedPlace } from '../savedSpots/savedPlace';
import { createSpotLink } from './spotLink';

/** Drops empty lines and paragraphs. */
function joinParagraphs(paragraphs: string[][]): string {
  return paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}

function formatVerdictLine({ t, formatVerdict }: Formatter, { circumstances }: Observation) {
  return joinDetails(formatVerdict(circumstances), circumstances.isAtEdge && t('eclipse.atEdge'));
}

/** One place with its local times and link. A saved spot's note is not included. */
export function formatSpotShareText(formatter: Formatter, observation: Observation): string {
  const { t, formatPlaceName, formatEventDate, formatTime, formatUtcOffset } = formatter;
  const { eventId, place, circumstances, utcOffsetMin } = observation;
  const timeLines = circumstances.milestones.map(({ id, timeMs, isVisible }) =>
    joinDetails(
      formatTime(timeMs, utcOffsetMin, 'second'),
      t(`eclipse.milestone.${id}`),
      !isVisible && t('eclipse.belowHorizon'),
    ),
  );
  const timeHeading = t('spotDetail.localTimes', { offset: formatUtcOffset(utcOffsetMin) });
  return joinParagraphs([
    [
      joinDetails(formatPlaceName(place), formatter.formatCountry(place.countryCode)),
      t('spotDetail.event', { date: formatEventDate(eventId, 'long') }),
      formatVerdictLine(formatter, observation),
    ],
    timeLines.length > 0 ? [timeHeading, ...timeLines] : [],
    [formatter.formatCoordinates(place), createSpotLink(eventId, place)],
  ]);
}

/** Every spot with its note and link, so that the text can serve as a backup. */
export function formatSavedSpotsShareText(
  formatter: Formatter,
  eventId: EventId,
  spots: readonly SavedSpot[],
): string {
  const { t, formatEventDate, formatCoordinates } = formatter;
  const spotParagraphs = spots.map((spot) => {
    const place = getSavedPlace(spot);
    const verdict = formatVerdictLine(formatter, getObservation(eventId, place));
    return [
      spot.name,
      joinDetails(verdict, formatCoordinates(place)),
      spot.note,
      createSpotLink(eventId, place),
    ];
  });
  const heading = t('savedSpots.shareHeading', { date: formatEventDate(eventId, 'long') });
  return joinParagraphs([[heading], ...spotParagraphs]);
}
