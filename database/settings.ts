import { z } from 'zod';

import { EVENT_IDS } from '../constants/eclipses';
import { LANGUAGES } from '../constants/languages';
import type { RecordStorage } from './recordStorage';
import { openRecord, type RecordStore } from './recordStores';

const settingsSchema = z.object({
  language: z.enum(LANGUAGES),
  timeFormat: z.enum(['24', '12']),
  theme: z.enum(['night', 'daylight', 'system']),
  eventOverride: z.enum(EVENT_IDS).nullable(),
  safetyAcknowledged: z.boolean(),
  cuesEnabled: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type LocaleSettings = Pick<Settings, 'language' | 'timeFormat'>;

export function openSettings(
  storage: RecordStorage,
  deviceLocale: LocaleSettings,
): RecordStore<Settings> {
  return openRecord(storage, 'settings:v1', settingsSchema, {
    ...deviceLocale,
    theme: 'night',
    eventOverride: null,
    safetyAcknowledged: false,
    cuesEnabled: false,
  });
}
