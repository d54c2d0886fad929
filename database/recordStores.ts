import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RecordStorage } from './recordStorage';

type ReadonlyStore<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;

/** One observable record under one key. */
export interface RecordStore<Value> extends ReadonlyStore<Value> {
  /** @throws ZodError when the merged value does not match the schema. Nothing is changed then. */
  update(changes: Partial<Value>): void;
}

/** Observable records of one kind, each under its own key so that they fail independently. */
export interface RecordCollection<Value> extends ReadonlyStore<ReadonlyMap<string, Value>> {
  /** @throws ZodError when `value` does not match the schema. Nothing is changed then. */
  put(id: string, value: Value): void;
  remove(id: string): void;
}

export function openRecord<Value extends object>(
  storage: RecordStorage,
  key: string,
  schema: z.ZodType<Value>,
  defaultValue: Value,
): RecordStore<Value> {
  const store = createStore(() => storage.readRecord(key, schema) ?? defaultValue);
  return {
    ...store,
    update(changes) {
      const value = schema.parse({ ...store.getState(), ...changes });
      storage.writeRecord(key, value);
      store.setState(value, true);
    },
  };
}

export function openCollection<Value>(
  storage: RecordStorage,
  keyPrefix: string,
  schema: z.ZodType<Value>,
): RecordCollection<Value> {
  const initialRecords = new Map<string, Value>();
  for (const key of storage.listKeys(keyPrefix)) {
    const value = storage.readRecord(key, schema);
    if (value !== null) initialRecords.set(key.slice(keyPrefix.length), value);
  }
  const store = createStore<ReadonlyMap<string, Value>>(() => initialRecords);
  return {
    ...store,
    put(id, value) {
      storage.writeRecord(keyPrefix + id, schema.parse(value));
      // `value`, not its parsed copy, keeps the identity of unchanged nested objects.
      store.setState(new Map(store.getState()).set(id, value), true);
    },
    remove(id) {
      storage.removeRecord(keyPrefix + id);
      const records = new Map(store.getState());
      records.delete(id);
      store.setState(records, true);
    },
  };
}
