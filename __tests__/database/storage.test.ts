import { MemoryStore, openTestDatabase } from '../support/memoryStore';
import { findTown } from '../support/places';

const TRUNCATED_JSON = '{"language":"r';

test('a record survives reopening', () => {
  const store = new MemoryStore();
  openTestDatabase(store).settings.update({ language: 'ro' });
  expect(openTestDatabase(store).settings.getState().language).toBe('ro');
});

test.each([TRUNCATED_JSON, 'null', '', '{"language":"xx"}'])(
  'quarantines the record %j',
  (json) => {
    const store = new MemoryStore({ 'settings:v1': json });
    openTestDatabase(store).settings.update({ theme: 'daylight' });
    expect(store.getString('unreadable:settings:v1:0')).toBe(json);
  },
);

test('a second quarantine of the same key keeps the first', () => {
  const store = new MemoryStore({ 'unreadable:settings:v1:0': 'first', 'settings:v1': 'second' });
  openTestDatabase(store);
  expect([...store.entries.values()]).toEqual(['first', 'second']);
});

test('an invalid record leaves the others readable', () => {
  const store = new MemoryStore();
  openTestDatabase(store).selections.put('2027-08-02', findTown('Luxor'));
  store.set('selection:v1:2026-08-12', TRUNCATED_JSON);
  expect([...openTestDatabase(store).selections.getState().keys()]).toEqual(['2027-08-02']);
});

test('an invalid record stays in place while its quarantine copy cannot be written', () => {
  const store = new MemoryStore({ 'settings:v1': TRUNCATED_JSON });
  store.isFull = true;
  openTestDatabase(store).settings.update({ theme: 'daylight' });
  expect(store.getString('settings:v1')).toBe(TRUNCATED_JSON);
});

test('a record of a newer version is left untouched', () => {
  const store = new MemoryStore({ 'settings:v2': '{"locale":"ro"}' });
  openTestDatabase(store).settings.update({ theme: 'daylight' });
  expect(store.getString('settings:v2')).toBe('{"locale":"ro"}');
});

describe('with a full store', () => {
  function updateFullStore() {
    const store = new MemoryStore();
    store.isFull = true;
    const database = openTestDatabase(store);
    database.settings.update({ language: 'es' });
    return { store, database };
  }

  test('the failure is reported', () => {
    expect(updateFullStore().database.storage.status.getState().hasFailedWrites).toBe(true);
  });

  test('the change applies in memory', () => {
    expect(updateFullStore().database.settings.getState().language).toBe('es');
  });

  test('the next successful write also stores the pending change', () => {
    const { store, database } = updateFullStore();
    store.isFull = false;
    database.selections.put('2027-08-02', findTown('Luxor'));
    expect(openTestDatabase(store).settings.getState().language).toBe('es');
  });
});
