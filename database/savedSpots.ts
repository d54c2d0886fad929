import { z } from 'zod';

import { EVENT_IDS } from '../constants/eclipses';
import { MAX_SPOT_NAME_LENGTH, MAX_SPOT_NOTE_LENGTH } from '../constants/limits';
import { positionSchema } from './place';
import type { RecordStorage } from './recordStorage';
import { openCollection, type RecordCollection } from './recordStores';

/** Counts the composed code points of the trimmed text. Hermes cannot segment graphemes. */
export function countCharacters(text: string): number {
  return [...text.trim().normalize('NFC')].length;
}

function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .refine((text) => countCharacters(text) <= maxLength);
}

/** The fields that the user types. The form, the link parser and the stored record share them. */
export const spotTextSchema = z.object({
  name: createTextSchema(MAX_SPOT_NAME_LENGTH).min(1),
  note: createTextSchema(MAX_SPOT_NOTE_LENGTH),
});

const savedSpotSchema = positionSchema.extend({
  ...spotTextSchema.shape,
  id: z.uuid(),
  eventId: z.enum(EVENT_IDS),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export type SpotText = z.infer<typeof spotTextSchema>;
export type SavedSpot = z.infer<typeof savedSpotSchema>;

/** Returns a getter for the saved spots by id. They are read on its first call, not at start-up. */
export function openSavedSpotsLazily(storage: RecordStorage): () => RecordCollection<SavedSpot> {
  let collection: RecordCollection<SavedSpot> | undefined;
  return () => (collection ??= openCollection(storage, 'savedSpot:v1:', savedSpotSchema));
}
