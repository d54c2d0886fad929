import { openDatabase, type Database } from '../../database';
import type { KeyValueStore } from '../../database/keyValueStore';

export class MemoryStore implements KeyValueStore {
  isFull = false;
  readonly entries: Map<string, string>;

  constructor(initialEntries: Record<string, string> = {}) {
    this.entries = new Map(Object.entries(initialEntries));
  }

  getString(key: string) {
    return this.entries.get(key);
  }

  getAllKeys() {
    return [...this.entries.keys()];
  }

  remove(key: string) {
    this.entries.delete(key);
  }

  set(key: string, value: string) {
    if (this.isFull) throw new Error(`Store is full while writing ${key}`);
    this.entries.set(key, value);
  }
}

export function openTestDatabase(store: KeyValueStore = new MemoryStore()): Database {
  return openDatabase(store, { language: 'en', timeFormat: '24' });
}
