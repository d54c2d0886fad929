import { getObservation } from '../../../services/places/observation';
import { getCloudOutlook, type ForecastOutlook } from '../../../services/weather/cloudOutlook';
import {
  getConditionsAt,
  getHeatRisk,
  getCloudVerdict,
} from '../../../services/weather/conditions';
import { getForecastConfidence } from '../../../services/weather/confidence';
import { createForecast, parseEclipseDayTime } from '../../support/forecasts';
import { findTown } from '../../support/places';

const TARIFA = getObservation('2027-08-02', findTown('Tarifa'));
const MAX_MS = parseEclipseDayTime('08:45');
const CLEAR_FORECAST = createForecast([0, 0, 0, 0, 0, 0, 0]);

test.each([
  [15, 15, 0, 0, 'clear'],
  [16, 16, 0, 0, 'mostlyClear'],
  [50, 50, 0, 0, 'partlyCloudy'],
  [85, 85, 0, 0, 'mostlyCloudy'],
  [86, 86, 0, 0, 'overcast'],
  [90, 5, 5, 90, 'highCloud'],
  [90, 5, 40, 90, 'overcast'],
  [90, null, 0, 90, 'overcast'],
  [90, 0, 0, null, 'overcast'],
  [5, 0, 0, 40, 'clear'],
])(
  'total %s, low %s, mid %s and high %s is %s',
  (total, cloudLowPct, cloudMidPct, cloudHighPct, expected) => {
    const forecast = createForecast([total, total, total, total], {
      cloudLowPct,
      cloudMidPct,
      cloudHighPct,
    });
    expect(getCloudVerdict(getCloudOutlook(TARIFA, forecast) as ForecastOutlook, MAX_MS)).toBe(
      expected,
    );
  },
);

test('the rain chance comes from the hour that contains the time', () => {
  const hours = CLEAR_FORECAST.hours.map((hour) => ({
    ...hour,
    precipPct: new Date(hour.timeMs).getUTCHours(),
  }));
  expect(getConditionsAt(hours, parseEclipseDayTime('08:05')).precipPct).toBe(9);
});

test.each([
  [[30, 30, 30, 34.4, 30, 30, 30], null],
  [[30, 30, 30, 30, 30, 35, 30], { level: 'hot', peakTemperatureC: 35 }],
  [[30, null, 30, 39.6, 30, 30, 30], { level: 'extreme', peakTemperatureC: 40 }],
  [[45, 30, 30, 30, 30, 30, 45], null],
  [[null, null, null, null, null, null, null], null],
])('temperatures %j from 06:00 give the heat risk %j', (temperaturesC, expected) => {
  const hours = CLEAR_FORECAST.hours.map((hour, index) => ({
    ...hour,
    temperatureC: temperaturesC[index] ?? null,
  }));
  const contacts = { c1: parseEclipseDayTime('07:40'), c4: parseEclipseDayTime('10:01') };
  expect(getHeatRisk(hours, contacts)).toEqual(expected);
});

test.each([
  [10, 20, 35, 'agree'],
  [10, 20, 36, 'disagree'],
  [80, null, 90, 'agree'],
  [null, null, 90, 'unknown'],
])('models at %s, %s and %s percent: %s', (ecmwfPct, iconPct, gfsPct, expected) => {
  const repeatValue = (value: number | null) => CLEAR_FORECAST.hours.map(() => value);
  const modelCloudPct = {
    ECMWF: repeatValue(ecmwfPct),
    ICON: repeatValue(iconPct),
    GFS: repeatValue(gfsPct),
  };
  expect(getForecastConfidence({ ...CLEAR_FORECAST, modelCloudPct }, MAX_MS).agreement).toBe(
    expected,
  );
});

test.each([
  ['2027-07-29T08:45Z', { leadDays: 4, isLongRange: true }],
  ['2027-07-29T08:46Z', { leadDays: 3, isLongRange: false }],
])('a forecast fetched at %s has %j', (time, expected) => {
  const forecast = { ...CLEAR_FORECAST, fetchedAtMs: Date.parse(time) };
  expect(getForecastConfidence(forecast, MAX_MS)).toMatchObject(expected);
});
