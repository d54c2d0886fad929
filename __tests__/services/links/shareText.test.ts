import type { EventId } from '../../../constants/eclipses';
import { createFormatter } from '../../../services/i18n/formatter';
import { formatSavedSpotsShareText, formatSpotShareText } from '../../../services/links/shareText';
import { getObservation } from '../../../services/places/observation';
import { findTown } from '../../support/places';
import { RIDGE_SPOT } from '../../support/savedSpots';

const formatter = createFormatter({ language: 'en', timeFormat: '24' });

function formatTown(eventId: EventId, name: string): string {
  return formatSpotShareText(formatter, getObservation(eventId, findTown(name)));
}

test('a shared place has its local times, offset and link', () => {
  expect(formatTown('2027-08-02', 'Tarifa').split('\n')).toEqual(
    expect.arrayContaining([
      'Tarifa · Spain',
      'Solar eclipse of 2 August 2027',
      'Local times (UTC+2)',
      '10:45:09 · Totality begins',
      '10:49:48 · Totality ends',
      'umbraline://spot?lat=36.01393&lon=-5.60695&event=2027-08-02&name=Tarifa',
    ]),
  );
});

test('a phase after sunset is marked', () => {
  expect(formatTown('2026-08-12', 'Palma')).toContain('21:22:33 · Last contact · below horizon');
});

test('a place at the edge says so', () => {
  expect(formatTown('2026-08-12', 'Bilbao')).toContain('At the edge');
});

test('a place that sees no eclipse has no times', () => {
  expect(formatTown('2026-08-12', 'Cairo')).not.toContain('Local times');
});

test('shared saved spots have their names, notes and links', () => {
  const spots = [RIDGE_SPOT, { ...RIDGE_SPOT, name: 'B&B #2', note: '' }];
  expect(formatSavedSpotsShareText(formatter, '2027-08-02', spots).split('\n')).toEqual(
    expect.arrayContaining([
      'Ridge',
      'Park at the gate',
      'umbraline://spot?lat=36.06&lon=-5.56&event=2027-08-02&name=Ridge&elevation=300',
      'B&B #2',
      'umbraline://spot?lat=36.06&lon=-5.56&event=2027-08-02&name=B%26B+%232&elevation=300',
    ]),
  );
});
