import { openCueState } from './cueState';
import { openForecastCache } from './forecastCache';
import type { KeyValueStore } from './keyValueStore';
import { openComparisons, openSelections } from './plans';
import { createRecordStorage } from './recordStorage';
import { openReminders } from './reminders';
import { openSavedSpotsLazily } from './savedSpots';
import { openSettings, type LocaleSettings } from './settings';

export function openDatabase(store: KeyValueStore, deviceLocale: LocaleSettings) {
  const storage = createRecordStorage(store);
  return {
    storage,
    settings: openSettings(storage, deviceLocale),
    selections: openSelections(storage),
    comparisons: openComparisons(storage),
    reminders: openReminders(storage),
    getSavedSpots: openSavedSpotsLazily(storage),
    cueState: openCueState(storage),
    forecasts: openForecastCache(store),
  };
}

export type Database = ReturnType<typeof openDatabase>;
