import { EVENT_IDS } from '../../../constants/eclipses';
import { getSavedPlace, listSavedSpots } from '../../../services/savedSpots/savedPlace';
import { createSpot, deleteSpot, updateSpot } from '../../../services/savedSpots/spotActions';
import { MemoryStore, openTestDatabase } from '../../support/memoryStore';
import { findTown } from '../../support/places';
import { RIDGE_SPOT } from '../../support/savedSpots';

const NOW = '2027-01-08T12:00:00.000Z';
const NOW_MS = Date.parse(NOW);
const { id, eventId } = RIDGE_SPOT;
const tarifa = findTown('Tarifa');
const luxor = findTown('Luxor');

/** Ridge is saved, and is selected and compared in every event. */
function createPlannedDatabase() {
  const store = new MemoryStore();
  const database = openTestDatabase(store);
  database.getSavedSpots().put(id, RIDGE_SPOT);
  for (const plannedEventId of EVENT_IDS) {
    database.selections.put(plannedEventId, getSavedPlace(RIDGE_SPOT));
    database.comparisons.put(plannedEventId, [tarifa, getSavedPlace(RIDGE_SPOT), luxor]);
  }
  return { store, database };
}

test('a new spot is stored with its position, trimmed text and time', () => {
  const store = new MemoryStore();
  const text = { name: ' Roof ', note: 'Fifth floor\n' };
  createSpot(openTestDatabase(store), { id, eventId, place: luxor, text }, NOW_MS);
  expect(openTestDatabase(store).getSavedSpots().getState().get(id)).toEqual({
    id,
    eventId,
    name: 'Roof',
    note: 'Fifth floor',
    lat: 25.69893,
    lon: 32.6421,
    elevationM: 89,
    timeZone: 'Africa/Cairo',
    countryCode: 'EG',
    createdAt: NOW,
    updatedAt: NOW,
  });
});

test('spots are listed for their own event, newest first', () => {
  const newerSpot = { ...RIDGE_SPOT, id: 'newer', createdAt: NOW };
  const otherEventSpot = { ...RIDGE_SPOT, id: 'other', eventId: '2026-08-12' } as const;
  const spots = new Map([RIDGE_SPOT, otherEventSpot, newerSpot].map((spot) => [spot.id, spot]));
  expect(listSavedSpots(spots, eventId)).toEqual([newerSpot, RIDGE_SPOT]);
});

test('an edit changes only the text and updatedAt', () => {
  const { database } = createPlannedDatabase();
  updateSpot(database, RIDGE_SPOT, { name: 'Ridge', note: 'Bring water' }, NOW_MS);
  expect(database.getSavedSpots().getState().get(id)).toEqual({
    ...RIDGE_SPOT,
    note: 'Bring water',
    updatedAt: NOW,
  });
});

test('an invalid edit changes nothing', () => {
  const { store, database } = createPlannedDatabase();
  const expectedEntries = new Map(store.entries);
  expect(() => updateSpot(database, RIDGE_SPOT, { name: '', note: '' }, NOW_MS)).toThrow();
  expect(store.entries).toEqual(expectedEntries);
});

describe.each(EVENT_IDS)('the plans of %s', (plannedEventId) => {
  test('follow a rename', () => {
    const { database } = createPlannedDatabase();
    updateSpot(database, RIDGE_SPOT, { name: 'Summit', note: '' }, NOW_MS);
    const expectedLabel = { kind: 'text', text: 'Summit' };
    expect(database.selections.getState().get(plannedEventId)?.label).toEqual(expectedLabel);
    expect(database.comparisons.getState().get(plannedEventId)?.[1]?.label).toEqual(expectedLabel);
  });

  test('no longer compare a deleted spot', () => {
    const { database } = createPlannedDatabase();
    deleteSpot(database, RIDGE_SPOT);
    expect(database.comparisons.getState().get(plannedEventId)).toEqual([tarifa, luxor]);
  });

  test('keep the coordinates of a deleted spot selected as a plain point', () => {
    const { database } = createPlannedDatabase();
    deleteSpot(database, RIDGE_SPOT);
    expect(database.selections.getState().get(plannedEventId)).toMatchObject({
      key: 'point:36.06000,-5.56000',
      label: { kind: 'nearTown' },
      elevationM: 300,
    });
  });
});

test('undo restores everything that was stored', () => {
  const { store, database } = createPlannedDatabase();
  const expectedEntries = new Map(store.entries);
  const undoDeletion = deleteSpot(database, RIDGE_SPOT);
  undoDeletion();
  expect(store.entries).toEqual(expectedEntries);
});

test('undo keeps a place selected after the deletion', () => {
  const { database } = createPlannedDatabase();
  const undoDeletion = deleteSpot(database, RIDGE_SPOT);
  database.selections.put(eventId, luxor);
  undoDeletion();
  expect(database.selections.getState().get(eventId)).toBe(luxor);
});

test('undo leaves a comparison alone that has filled up', () => {
  const { database } = createPlannedDatabase();
  const undoDeletion = deleteSpot(database, RIDGE_SPOT);
  const places = ['Cádiz', 'Tarifa', 'Tangier', 'Sfax', 'Luxor'].map((name) => findTown(name));
  database.comparisons.put(eventId, places);
  undoDeletion();
  expect(database.comparisons.getState().get(eventId)).toEqual(places);
});
