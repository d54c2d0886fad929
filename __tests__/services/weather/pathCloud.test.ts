import { getPathCloud } from '../../../services/weather/pathCloud';

test('the 2027 countries run from west to east', () => {
  const countryCodes = getPathCloud('2027-08-02').countries.map(({ key }) => key);
  expect(countryCodes.join()).toContain('DZ,TN,LY,EG,SA,YE');
});

test.each([
  ['2027-08-02', 'EG'],
  ['2026-08-12', 'ES'],
] as const)('the clearest country on %s is %s', (eventId, expected) => {
  const { countries } = getPathCloud(eventId);
  expect(countries.sort((first, second) => first.cloudPct - second.cloudPct)[0]?.key).toBe(
    expected,
  );
});

test('the Atlantic between Iceland and Spain has no band', () => {
  const { bands } = getPathCloud('2026-08-12');
  expect(bands.filter(({ lon }) => lon > -18 && lon < -10)).toEqual([]);
});
