import { z } from 'zod';

import { MAX_COMPARISON_SIZE } from '../constants/limits';
import { placeSchema, type Place } from './place';
import type { RecordStorage } from './recordStorage';
import { openCollection, type RecordCollection } from './recordStores';

/** The selected place of each event, by event id. */
export function openSelections(storage: RecordStorage): RecordCollection<Place> {
  return openCollection(storage, 'selection:v1:', placeSchema);
}

/** The compared places of each event, by event id. */
export function openComparisons(storage: RecordStorage): RecordCollection<Place[]> {
  return openCollection(storage, 'comparison:v1:', z.array(placeSchema).max(MAX_COMPARISON_SIZE));
}
