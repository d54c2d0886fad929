import type { EventId } from '../../../constants/eclipses';
import type { Place } from '../../../database/place';
import { getRefusalReason } from '../../../services/compare/comparison';
import {
  createComparisonRows,
  type ComparisonRow,
  type Metric,
} from '../../../services/compare/comparisonRows';
import { createTakeaway } from '../../../services/compare/takeaway';
import { createFormatter } from '../../../services/i18n/formatter';
import { createPointPlace } from '../../../services/places/pointPlace';
import type { CloudOutlook } from '../../../services/weather/cloudOutlook';
import { findTown } from '../../support/places';

const formatter = createFormatter({ language: 'en', timeFormat: '24' });

function findTowns(...names: string[]): Place[] {
  return names.map((name) => findTown(name));
}

const FIVE_TOWNS = findTowns('Cádiz', 'Tarifa', 'Tangier', 'Sfax', 'Luxor');

/** `cloudPcts` holds the forecast cloud at maximum of the first places. */
function createRows(places: Place[], cloudPcts: number[] = [], eventId: EventId = '2027-08-02') {
  const outlooks = new Map(
    cloudPcts.map((cloudAtMaxPct, index) => [
      places[index]!.key,
      { cloudAtMaxPct } as CloudOutlook,
    ]),
  );
  return createComparisonRows(eventId, places, outlooks);
}

function listBestNames(rows: ComparisonRow[], metric: Metric): string[] {
  return rows
    .filter((row) => row.bestMetrics.includes(metric))
    .map((row) => formatter.formatPlaceName(row.observation.place));
}

describe('adding a place', () => {
  test('a fifth is accepted', () => {
    expect(getRefusalReason(FIVE_TOWNS.slice(1), findTown('Oran'))).toBeNull();
  });

  test('a sixth is refused', () => {
    expect(getRefusalReason(FIVE_TOWNS, findTown('Oran'))).toBe('full');
  });

  test('the same coordinates under another key are a duplicate', () => {
    const hotel = createPointPlace({ lat: 36.0139, lon: -5.607, name: 'Hotel' });
    expect(getRefusalReason(findTowns('Tarifa'), hotel)).toBe('duplicate');
  });

  test('a point 100 m away is another place', () => {
    const beach = createPointPlace({ lat: 36.0148, lon: -5.607 });
    expect(getRefusalReason(findTowns('Tarifa'), beach)).toBeNull();
  });
});

test('places without totality are ordered by coverage', () => {
  const rows = createRows(findTowns('Cairo', 'London', 'Madrid'), [], '2026-08-12');
  expect(rows.map((row) => row.observation.place)).toEqual(findTowns('Madrid', 'London', 'Cairo'));
});

describe('best values', () => {
  test.each(['durationS', 'altitudeDeg', 'clearSkyPct'] as const)(
    'Luxor has the best %s',
    (metric) => {
      expect(listBestNames(createRows(FIVE_TOWNS), metric)).toEqual(['Luxor']);
    },
  );

  test('altitudes that both display as 38° tie', () => {
    const rows = createRows(findTowns('Tarifa', 'Tangier'));
    expect(listBestNames(rows, 'altitudeDeg')).toEqual(['Tangier', 'Tarifa']);
  });

  test('the least forecast cloud is best, and an unknown forecast is not', () => {
    expect(listBestNames(createRows(FIVE_TOWNS, [90, 80]), 'forecastCloudPct')).toEqual(['Tarifa']);
  });

  test('no duration is best among partial places', () => {
    expect(listBestNames(createRows(findTowns('Seville', 'Madrid')), 'durationS')).toEqual([]);
  });

  test('a Sun below the horizon is not the best altitude', () => {
    const rows = createRows(findTowns('Tunis', 'Cairo'), [], '2026-08-12');
    expect(listBestNames(rows, 'altitudeDeg')).toEqual([]);
  });

  test('a clear sky with no eclipse in it is not best', () => {
    const rows = createRows(findTowns('Palma', 'Cairo'), [], '2026-08-12');
    expect(listBestNames(rows, 'clearSkyPct')).toEqual(['Palma']);
  });

  test('a single place has none', () => {
    expect(createRows(findTowns('Luxor'))[0]?.bestMetrics).toEqual([]);
  });
});

describe('the takeaway', () => {
  function getTitle(places: Place[], cloudPcts?: number[], eventId?: EventId): string {
    return createTakeaway(formatter, createRows(places, cloudPcts, eventId)).title;
  }

  test('names the best rated place and its strengths', () => {
    expect(createTakeaway(formatter, createRows(FIVE_TOWNS))).toMatchObject({
      title: 'Luxor comes out ahead',
      reason: 'The longest totality and usually the clearest sky.',
    });
  });

  test('follows a much clearer forecast', () => {
    expect(getTitle(findTowns('Tarifa', 'Cádiz'), [85, 5])).toBe('The forecast favours Cádiz');
  });

  test('ignores a slightly clearer forecast', () => {
    expect(getTitle(findTowns('Tarifa', 'Cádiz'), [20, 5])).toBe('Tarifa comes out ahead');
  });

  test('prefers the best rated of the much clearer places', () => {
    const towns = findTowns('Tangier', 'Málaga', 'Cádiz');
    expect(getTitle(towns, [85, 4, 5])).toBe('The forecast favours Cádiz');
  });

  test('never prefers a clear partial place to a cloudy total one', () => {
    expect(getTitle(findTowns('Seville', 'Cádiz'), [0, 90])).toBe('Cádiz comes out ahead');
  });

  test('calls neighbouring places level', () => {
    const roof = createPointPlace({ lat: 25.7, lon: 32.645, name: 'Roof' });
    expect(getTitle([findTown('Luxor'), roof])).toMatch(/^Little to choose between/);
  });

  test('recommends no place at the edge', () => {
    expect(getTitle(findTowns('Bilbao', 'Madrid'), [], '2026-08-12')).toBe(
      'None of these is sure of totality',
    );
  });
});
