import { isSamePosition } from '../geo/samePosition';
import { getBearingDeg, getDistanceKm } from '../geo/sphere';
import { joinDetails, NO_VALUE, type Formatter } from '../i18n/formatter';
import type { Observation } from '../places/observation';
import { getPathPosition } from '../places/pathPosition';

export interface PinGain {
  trend: 'gain' | 'loss' | 'same';
  text: string;
}

/** Durations are rounded first, so that the difference agrees with the two displayed values. */
function compareExtent(formatter: Formatter, pin: Observation, reference: Observation): PinGain {
  const { t } = formatter;
  const place = formatter.formatPlaceName(reference.place);
  const getDurationS = ({ circumstances }: Observation) => Math.round(circumstances.durationS ?? 0);
  const gainS = getDurationS(pin) - getDurationS(reference);
  if (gainS !== 0) {
    const amount = formatter.formatDuration(Math.abs(gainS));
    return gainS > 0
      ? { trend: 'gain', text: t('map.gain.longer', { amount, place }) }
      : { trend: 'loss', text: t('map.gain.shorter', { amount, place }) };
  }
  const gain = pin.circumstances.visibleObscuration - reference.circumstances.visibleObscuration;
  const gainPct = Math.round(gain * 1000) / 10;
  if (gainPct === 0) return { trend: 'same', text: t('map.gain.same', { place }) };
  const amount = `${formatter.formatNumber(Math.abs(gainPct), 1)}%`;
  return gainPct > 0
    ? { trend: 'gain', text: t('map.gain.deeper', { amount, place }) }
    : { trend: 'loss', text: t('map.gain.shallower', { amount, place }) };
}

function getGain(formatter: Formatter, pin: Observation, reference: Observation): PinGain | null {
  if (isSamePosition(reference.place, pin.place)) return null;
  const distanceKm = getDistanceKm(reference.place, pin.place);
  const bearingDeg = getBearingDeg(reference.place, pin.place);
  const { trend, text } = compareExtent(formatter, pin, reference);
  return { trend, text: `${text}\n${formatter.formatDisplacement(distanceKm, bearingDeg)}` };
}

function listStats(formatter: Formatter, pin: Observation) {
  const { t, formatCompassPoint, formatSunAltitude, formatDistance, formatTime } = formatter;
  const { circumstances, utcOffsetMin } = pin;
  const { visiblePeak, isSunUpAtMax } = circumstances;
  const position = getPathPosition(pin);
  const centralLine = position?.centralLine;
  return [
    {
      label: t(`eclipse.milestone.${visiblePeak?.id ?? 'max'}`),
      value: visiblePeak ? formatTime(visiblePeak.timeMs, utcOffsetMin, 'second') : NO_VALUE,
    },
    {
      label: t(visiblePeak && !isSunUpAtMax ? 'eclipse.belowHorizon' : 'eclipse.sunAltitude'),
      value: visiblePeak ? formatSunAltitude(circumstances) : NO_VALUE,
    },
    {
      label: t('map.pin.toCentralLine'),
      value: centralLine
        ? `${formatDistance(centralLine.distanceKm)}\u00A0${formatCompassPoint(centralLine.bearingDeg)}`
        : NO_VALUE,
    },
    {
      label: t(circumstances.status === 'total' ? 'map.pin.insideEdge' : 'map.pin.outsideEdge'),
      value: position ? formatDistance(Math.abs(position.edgeDistanceKm)) : NO_VALUE,
    },
  ];
}

/** Everything that the map says about a pin. `selection` is the selected place, if there is one. */
export function getPinReadout(
  formatter: Formatter,
  pin: Observation,
  selection: Observation | null,
) {
  const { place, utcOffsetMin } = pin;
  return {
    title: formatter.formatPlaceName(place),
    subtitle: joinDetails(
      place.label.kind === 'coordinates'
        ? formatter.formatCountry(place.countryCode)
        : formatter.formatCoordinates(place),
      formatter.formatUtcOffset(utcOffsetMin),
    ),
    stats: listStats(formatter, pin),
    gain: selection && getGain(formatter, pin, selection),
  };
}
