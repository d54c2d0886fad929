import { createFormatter } from '../../services/i18n/formatter';
import releaseOneEntries from '../fixtures/stores/1.0.0.json';
import { MemoryStore, openTestDatabase } from '../support/memoryStore';

const { formatPlaceName } = createFormatter({ language: 'en', timeFormat: '24' });

describe('a store written by 1.0.0', () => {
  const database = openTestDatabase(new MemoryStore(releaseOneEntries));

  test('keeps its settings', () => {
    expect(database.settings.getState()).toMatchObject({
      language: 'ro',
      timeFormat: '12',
      theme: 'daylight',
      eventOverride: '2027-08-02',
      safetyAcknowledged: true,
      cuesEnabled: true,
    });
  });

  test('keeps the selection of each event', () => {
    expect([...database.selections.getState().values()].map(formatPlaceName)).toEqual([
      'Palma',
      'Creastă 🌒 <b>',
    ]);
  });

  test('keeps a comparison with every kind of place', () => {
    expect(database.comparisons.getState().get('2027-08-02')?.map(formatPlaceName)).toEqual([
      'Creastă 🌒 <b>',
      'Luxor',
      'Near Tarifa',
      '35°\u00A0N 12°\u00A0W',
    ]);
  });

  test('keeps its saved spot', () => {
    expect([...database.getSavedSpots().getState().values()]).toMatchObject([
      { name: 'Creastă 🌒 <b>', note: 'Park at the gate\nالأقصر', lat: 36.06, lon: -5.56 },
    ]);
  });

  test('keeps its reminders', () => {
    expect(database.reminders.getState().get('2027-08-02')?.max).toEqual({
      isEnabled: true,
      leadTimesMin: [15, 1440],
    });
  });

  test('keeps a pending "glasses on" cue', () => {
    expect(database.cueState.getState().isGlassesOnPending).toBe(true);
  });
});
