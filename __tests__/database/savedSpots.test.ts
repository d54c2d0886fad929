import { spotTextSchema } from '../../database/savedSpots';
import { MemoryStore, openTestDatabase } from '../support/memoryStore';
import { RIDGE_SPOT, RIDGE_STORAGE_KEY } from '../support/savedSpots';

const RIDGE_ENTRY = { [RIDGE_STORAGE_KEY]: JSON.stringify(RIDGE_SPOT) };

test('opening the database reads no saved spot', () => {
  const store = new MemoryStore(RIDGE_ENTRY);
  const getString = jest.spyOn(store, 'getString');
  openTestDatabase(store);
  expect(getString).not.toHaveBeenCalledWith(RIDGE_STORAGE_KEY);
});

test('an invalid spot is quarantined and the other records load', () => {
  const invalidJson = JSON.stringify({ ...RIDGE_SPOT, lat: 91 });
  const store = new MemoryStore({ ...RIDGE_ENTRY, 'savedSpot:v1:invalid': invalidJson });
  const spots = openTestDatabase(store).getSavedSpots().getState();
  expect([...spots.values()]).toEqual([RIDGE_SPOT]);
  expect([...store.entries.values()]).toContain(invalidJson);
});

test.each([
  ['60 letters', 'a'.repeat(60), true],
  ['60 letters between spaces', ` ${'a'.repeat(60)} `, true],
  ['60 emoji', '🌒'.repeat(60), true],
  ['60 decomposed accented letters', 'a\u0301'.repeat(60), true],
  ['61 letters', 'a'.repeat(61), false],
  ['spaces only', '   ', false],
])('name of %s', (_description, name, isValid) => {
  expect(spotTextSchema.safeParse({ name, note: '' }).success).toBe(isValid);
});

test.each([
  [0, true],
  [500, true],
  [501, false],
])('a note of %i characters has validity %s', (length, isValid) => {
  expect(spotTextSchema.safeParse({ name: 'Ridge', note: 'a'.repeat(length) }).success).toBe(
    isValid,
  );
});
