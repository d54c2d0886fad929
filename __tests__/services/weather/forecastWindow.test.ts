import { getForecastWindowState } from '../../../services/weather/forecastWindow';

test.each([
  ['2027-08-02', '2027-07-17T23:59:59.999Z', 'upcoming'],
  ['2027-08-02', '2027-07-18T00:00:00.000Z', 'open'],
  ['2027-08-02', '2027-08-02T23:59:59.999Z', 'open'],
  ['2027-08-02', '2027-08-03T00:00:00.000Z', 'closed'],
  ['2026-08-12', '2027-07-20T00:00:00.000Z', 'closed'],
] as const)('the window of %s at %s is %s', (eventId, time, expected) => {
  expect(getForecastWindowState(eventId, Date.parse(time))).toBe(expected);
});
