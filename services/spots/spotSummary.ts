/** The lines of text in a row of the Spots list. */
import type { Place } from '../../database/place';
import { isSamePosition } from '../geo/samePosition';
import { getBearingDeg, getDistanceKm } from '../geo/sphere';
import { joinDetails, type Formatter } from '../i18n/formatter';
import type { Observation } from '../places/observation';
import { getSkyline } from '../skyline/skyline';
import type { CloudOutlook } from '../weather/cloudOutlook';
import { getTravelNotice } from './travelNotices';

/** "Spain · 99 km south" */
export function formatSpotLocation(formatter: Formatter, place: Place, origin: Place): string {
  const displacement = isSamePosition(origin, place)
    ? formatter.t('spots.selectedPlace')
    : formatter.formatDisplacement(getDistanceKm(origin, place), getBearingDeg(origin, place));
  return joinDetails(formatter.formatCountry(place.countryCode), displacement);
}

/** `isAmongForecasts` marks an average as one, where it could be mistaken for a forecast. */
export function formatCloudFigure(
  { t, formatPercent }: Formatter,
  outlook: CloudOutlook | undefined,
  isAmongForecasts: boolean,
): string {
  if (!outlook || outlook.basis === 'unknown') return t('spots.unknownCloud');
  const isMarked = isAmongForecasts && outlook.basis === 'history';
  return t(isMarked ? 'spots.averageCloud' : 'spots.cloud', {
    cloud: formatPercent(outlook.cloudPct),
  });
}

/** The most serious drawback that a place's figures do not show, or null when it has none. */
export function formatSpotWarning({ t }: Formatter, observation: Observation): string | null {
  const travelNotice = getTravelNotice(observation.place);
  if (travelNotice) return t(`travel.notice.${travelNotice}.title`);
  if (observation.circumstances.isAtEdge) return t('eclipse.atEdge');
  const skyline = getSkyline(observation);
  return skyline && skyline.verdict !== 'above' ? t('spots.lowSkyline') : null;
}
