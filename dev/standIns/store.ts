import type { KeyValueStore } from '../../database/keyValueStore';
import { createMmkvStore } from '../../database/mmkvStore';
import { createDevStore } from '../devStore';
import { DEV_APP_STORAGE_ID } from '../storageIds';

export const diskStore = createDevStore('disk', { isFull: false });

const mmkvStore = createMmkvStore(DEV_APP_STORAGE_ID);

export const devKeyValueStore: KeyValueStore = {
  getString: (key) => mmkvStore.getString(key),
  getAllKeys: () => mmkvStore.getAllKeys(),
  remove: (key) => mmkvStore.remove(key),
  set(key, value) {
    if (diskStore.getState().isFull) throw new Error(`Simulated full disk while writing ${key}`);
    mmkvStore.set(key, value);
  },
};
