import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from './keyValueStore';
import { parseJson } from './parseJson';

const QUARANTINE_PREFIX = 'unreadable:';

interface StorageStatus {
  /** True while a change exists in memory only because its write failed. */
  hasFailedWrites: boolean;
  /** True from when a record is quarantined until the user has been told. */
  hasQuarantinedRecords: boolean;
}

/** Validated reads and ordered, retried writes of user records. */
export interface RecordStorage {
  status: StoreApi<StorageStatus>;
  listKeys(prefix: string): string[];
  /** Returns null for a missing record. An invalid record is quarantined and treated as missing. */
  readRecord<Value>(key: string, schema: z.ZodType<Value>): Value | null;
  writeRecord(key: string, value: unknown): void;
  removeRecord(key: string): void;
  flushWrites(): void;
}

export function createRecordStorage(store: KeyValueStore): RecordStorage {
  const status = createStore<StorageStatus>(() => ({
    hasFailedWrites: false,
    hasQuarantinedRecords: false,
  }));
  // A null value is a removal. Writes are applied in insertion order and stop at the first
  // failure, so an invalid record is never overwritten before its quarantine copy is stored.
  const pendingWrites = new Map<string, string | null>();

  function flushWrites(): void {
    try {
      for (const [key, json] of pendingWrites) {
        if (json === null) store.remove(key);
        else store.set(key, json);
        pendingWrites.delete(key);
      }
      status.setState({ hasFailedWrites: false });
    } catch {
      status.setState({ hasFailedWrites: true });
    }
  }

  function enqueueWrite(key: string, json: string | null): void {
    pendingWrites.set(key, json);
    flushWrites();
  }

  function listKeys(prefix: string): string[] {
    return store.getAllKeys().filter((key) => key.startsWith(prefix));
  }

  function quarantineRecord(key: string, json: string): void {
    const prefix = `${QUARANTINE_PREFIX}${key}:`;
    enqueueWrite(`${prefix}${listKeys(prefix).length}`, json);
    enqueueWrite(key, null);
    status.setState({ hasQuarantinedRecords: true });
  }

  return {
    status,
    listKeys,
    flushWrites,
    readRecord(key, schema) {
      const json = store.getString(key);
      if (json === undefined) return null;
      const value = parseJson(json, schema);
      if (value === null) quarantineRecord(key, json);
      return value;
    },
    writeRecord: (key, value) => enqueueWrite(key, JSON.stringify(value)),
    removeRecord: (key) => enqueueWrite(key, null),
  };
}
