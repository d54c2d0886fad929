import { EVENT_IDS, type EventId } from '../../../constants/eclipses';
import { createPointPlace } from '../../../services/places/pointPlace';
import { getLongestDurationS } from '../../../services/spots/rating';
import {
  listRecommendedSpots,
  listShortlistTowns,
  rateSpot,
} from '../../../services/spots/recommendedSpots';
import { findTown } from '../../support/places';

function listBadges(eventId: EventId, countryCode: string) {
  return listRecommendedSpots(eventId)
    .filter(({ observation }) => observation.place.countryCode === countryCode)
    .map(({ rating }) => rating.badge);
}

function getBadge(eventId: EventId, townName: string) {
  return rateSpot(eventId, findTown(townName)).rating.badge;
}

// The longest central durations in NASA's path tables.
test.each([
  ['2026-08-12', 138.2],
  ['2027-08-02', 383.2],
] as const)('the longest totality of %s is %d s', (eventId, expectedS) => {
  expect(getLongestDurationS(eventId)).toBeCloseTo(expectedS, 0);
});

test.each(EVENT_IDS)('the shortlist of %s has at most 120 spots', (eventId) => {
  expect(listShortlistTowns(eventId).length).toBeLessThanOrEqual(120);
});

describe('2027', () => {
  const eventId = '2027-08-02';

  test.each(['ES', 'MA', 'DZ', 'TN', 'LY', 'EG', 'SA'])('%s lists a Best Spot', (countryCode) => {
    expect(listBadges(eventId, countryCode)).toContain('best');
  });

  test.each(['GI', 'YE', 'SO'])('%s is listed', (countryCode) => {
    expect(listBadges(eventId, countryCode)).not.toEqual([]);
  });

  test.each(['Luxor', 'Sfax', 'Tangier', 'Tarifa', 'Cádiz', 'Karnak'])('%s is listed', (name) => {
    expect(listShortlistTowns(eventId)).toContain(findTown(name));
  });

  test.each(['Luxor', 'Sfax', 'Tangier', 'Tarifa'])('%s is a Best Spot', (name) => {
    expect(getBadge(eventId, name)).toBe('best');
  });

  test.each(['Málaga', 'Abha', 'Sanaa'])('%s is not a Best Spot', (name) => {
    expect(getBadge(eventId, name)).not.toBe('best');
  });

  test('a town that is not listed still gets its badge', () => {
    expect(listShortlistTowns(eventId)).not.toContain(findTown('Algeciras'));
    expect(getBadge(eventId, 'Algeciras')).toBe('best');
  });

  test('a point in the hills behind Tarifa is rated like Tarifa', () => {
    const point = createPointPlace({ lat: 36.06, lon: -5.56 });
    expect(rateSpot(eventId, point).rating).toMatchObject({ badge: 'best', quality: 4 });
  });
});

describe('2026', () => {
  const eventId = '2026-08-12';

  test('Palencia, on the northern plateau, is a listed Best Spot', () => {
    expect(listShortlistTowns(eventId)).toContain(findTown('Palencia'));
    expect(getBadge(eventId, 'Palencia')).toBe('best');
  });

  test('Iceland is listed', () => {
    expect(listBadges(eventId, 'IS')).not.toEqual([]);
  });

  test.each(['Bilbao', 'Madrid'])('%s has no badge', (name) => {
    expect(getBadge(eventId, name)).toBeNull();
  });

  // ERA5 gives them 70% and 51% cloud at the hour of the eclipse.
  test.each(['Oviedo', 'Santander'])('%s is not a Best Spot', (name) => {
    expect(getBadge(eventId, name)).not.toBe('best');
  });
});
