import * as fc from 'fast-check';

import { EVENT_IDS, type EventId } from '../../../constants/eclipses';
import { getObservation } from '../../../services/places/observation';
import { listForecastLocations } from '../../../services/weather/forecastLocation';
import { findTown } from '../../support/places';

const TARIFA = findTown('Tarifa');

function observePoint(lat: number, lon: number, eventId: EventId = '2027-08-02') {
  return getObservation(eventId, { ...TARIFA, lat, lon });
}

test('places that round to the same coordinates share a location', () => {
  const locations = listForecastLocations([
    observePoint(36.011, -5.609),
    observePoint(36.014, -5.612),
  ]);
  expect(locations).toMatchObject([{ lat: 36.01, lon: -5.61 }]);
});

test('a place that cannot see the eclipse is not requested', () => {
  expect(listForecastLocations([getObservation('2026-08-12', findTown('Cairo'))])).toEqual([]);
});

test('a batch holds the first 250 locations', () => {
  const observations = Array.from({ length: 300 }, (_, index) => observePoint(30, index / 10));
  const locations = listForecastLocations(observations);
  expect(locations).toHaveLength(250);
  expect(locations.at(-1)?.lon).toBe(24.9);
});

test('every requested hour lies on the UTC date of the eclipse', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...EVENT_IDS),
      fc.integer({ min: -30, max: 90 }),
      fc.integer({ min: -120, max: 120 }),
      (eventId, lat, lon) =>
        listForecastLocations([observePoint(lat, lon, eventId)])
          .flatMap(({ hourTimesMs }) => hourTimesMs)
          .every((timeMs) => new Date(timeMs).toISOString().startsWith(eventId)),
    ),
  );
});
