import {
  getCountdown,
  getDefaultEventId,
  localCircumstances,
  splitRemainingTime,
} from '../../../services/eclipse';
import { getReferenceTown } from '../../support/reference';

test.each([
  ['Tarifa', '2027-01-08T12:00:00Z', 'c2'],
  ['Tarifa', '2027-08-01T07:40:00Z', 'c2'],
  ['Tarifa', '2027-08-01T07:41:00Z', 'c1'],
  ['Tarifa', '2027-08-02T08:00:00Z', 'c2'],
  ['Tarifa', '2027-08-02T08:46:00Z', 'max'],
  ['Tarifa', '2027-08-02T08:48:00Z', 'c3'],
  ['Tarifa', '2027-08-02T09:00:00Z', 'c4'],
  ['Tarifa', '2027-08-02T10:01:00Z', 'passed'],
  ['Sevilla', '2027-01-08T12:00:00Z', 'max'],
  ['Tunis', '2026-01-01T00:00:00Z', 'sunset'],
  ['Tunis', '2026-08-12T18:20:00Z', 'passed'],
  ['Palma', '2026-08-12T18:40:00Z', 'sunset'],
  ['Cairo', '2026-08-01T00:00:00Z', 'notVisible'],
  ['Cairo', '2026-08-13T00:00:00Z', 'passed'],
])('the countdown for %s at %s is %s', (name, time, expected) => {
  const town = getReferenceTown(name);
  const countdown = getCountdown(localCircumstances(town.event, town), Date.parse(time));
  expect(countdown.kind === 'counting' ? countdown.target.id : countdown.kind).toBe(expected);
});

test('remaining time is rounded down', () => {
  expect(splitRemainingTime(172_799_999)).toEqual({ days: 1, hours: 23, minutes: 59, seconds: 59 });
});

test('remaining time is never negative', () => {
  expect(splitRemainingTime(-5000)).toEqual({ days: 0, hours: 0, minutes: 0, seconds: 0 });
});

test.each([
  ['2026-08-12T23:59:59', '2026-08-12'],
  ['2026-08-13T00:00:00', '2027-08-02'],
  ['2030-01-01T00:00:00', '2027-08-02'],
])('the default event at local time %s is %s', (localTime, expected) => {
  expect(getDefaultEventId(Date.parse(localTime))).toBe(expected);
});
