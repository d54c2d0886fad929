import { getObservation } from '../../../services/places/observation';
import {
  listForecastSpots,
  listNearbySpots,
  selectClearerSpots,
} from '../../../services/weather/clearerNearby';
import { getCloudOutlook } from '../../../services/weather/cloudOutlook';
import { createForecast } from '../../support/forecasts';
import { findTown } from '../../support/places';

const TARIFA = findTown('Tarifa');

/** Returns the distances of the spots suggested to an observer with 70% cloud. */
function selectDistances(rows: [distanceKm: number, cloudPct: number | null][]): number[] {
  const spots = rows.map(([distanceKm, cloudPct]) => {
    const observation = getObservation('2027-08-02', { ...TARIFA, key: `spot:${distanceKm}` });
    const outlook = getCloudOutlook(observation, createForecast([0, 0, cloudPct, cloudPct]));
    return { observation, outlook, distanceKm, bearingDeg: 0 };
  });
  const outlooks = new Map(
    spots.map(({ observation, outlook }) => [observation.place.key, outlook]),
  );
  return selectClearerSpots(listForecastSpots(spots, outlooks), 70).map(
    ({ distanceKm }) => distanceKm,
  );
}

test('nearby spots are the other recommended ones within 200 km', () => {
  const spots = listNearbySpots(getObservation('2027-08-02', TARIFA));
  const places = spots.map(({ observation }) => observation.place);
  expect(places).toContain(findTown('Tangier'));
  expect(places).not.toContain(TARIFA);
  expect(Math.max(...spots.map(({ distanceKm }) => distanceKm))).toBeLessThanOrEqual(200);
});

test('a spot must have at least 20 points less cloud', () => {
  expect(
    selectDistances([
      [10, 51],
      [20, 50],
    ]),
  ).toEqual([20]);
});

test('a low August average does not count as a clearer forecast', () => {
  expect(selectDistances([[10, null]])).toEqual([]);
});

test('similarly clear spots are ordered by distance, ahead of cloudier ones', () => {
  expect(
    selectDistances([
      [150, 2],
      [10, 45],
      [40, 9],
    ]),
  ).toEqual([40, 150, 10]);
});

test.each([
  ['Mecca', 'Jeddah'],
  ['Saada', 'Abha'],
])('%s has a travel notice, so it is not suggested from %s', (excludedName, originName) => {
  const spots = listNearbySpots(getObservation('2027-08-02', findTown(originName)));
  expect(spots.map(({ observation }) => observation.place)).not.toContain(findTown(excludedName));
});
