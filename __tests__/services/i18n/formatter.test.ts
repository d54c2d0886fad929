import '../../support/removePluralRules';

import { createFormatter } from '../../../services/i18n/formatter';

const english = createFormatter({ language: 'en', timeFormat: '24' });
const portuguese = createFormatter({ language: 'pt', timeFormat: '24' });
const romanian = createFormatter({ language: 'ro', timeFormat: '24' });

test.each([
  [0, 'zile'],
  [1, 'zi'],
  [2, 'zile'],
  [19, 'zile'],
  [20, 'de zile'],
  [101, 'zile'],
  [207, 'zile'],
  [220, 'de zile'],
])('Romanian pluralises %i days as "%s" without native Intl.PluralRules', (count, expected) => {
  expect(romanian.t('eclipse.unit.days', { count })).toBe(expected);
});

test('European Portuguese treats zero as plural', () => {
  expect(portuguese.t('eclipse.unit.days', { count: 0 })).toBe('dias');
});

test.each([
  [1, '99.9%'],
  [0.99999, '99.9%'],
  [0.9949, '99.4%'],
  [0.9899, '98%'],
  [0.5644, '56%'],
  [0.004, '0.4%'],
])('coverage %f reads %s', (obscuration, expected) => {
  expect(english.formatCoverage(obscuration)).toBe(expected);
});

test.each([
  [380.9, '6m\u00A021s'],
  [119.6, '2m\u00A000s'],
  [27.9, '28s'],
])('a duration of %f s reads %s', (durationS, expected) => {
  expect(english.formatDuration(durationS)).toBe(expected);
});

test.each([
  [0, 'UTC+0'],
  [120, 'UTC+2'],
  [-150, 'UTC−2:30'],
])('an offset of %i minutes reads %s', (offsetMin, expected) => {
  expect(english.formatUtcOffset(offsetMin)).toBe(expected);
});

test('a time is shown at the given offset, rounded to the second', () => {
  expect(english.formatTime(Date.parse('2027-08-02T07:40:53.644Z'), 120, 'second')).toBe(
    '09:40:54',
  );
});

test('a date uses the local pattern', () => {
  expect(portuguese.formatEventDate('2027-08-02', 'long')).toBe('2 de agosto de 2027');
});

test('a number uses the local decimal separator', () => {
  expect(romanian.formatCoverage(0.9999)).toBe('99,9%');
});

test('an azimuth uses the local compass point', () => {
  expect(romanian.formatAzimuth(283.4)).toBe('283°\u00A0V');
});

test.each(['<b>&', '{{town}}', '$t(common.back)', '$& $1'])('interpolates %s verbatim', (town) => {
  expect(english.t('format.nearTown', { town })).toBe(`Near ${town}`);
});
