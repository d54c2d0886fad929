import { createStore, type StoreApi } from 'zustand/vanilla';

import { createMmkvStore } from '../database/mmkvStore';
import { DEV_PANEL_STORAGE_ID } from './storageIds';

declare global {
  /** The stand-ins' state by name, for browser tests and the console. */
  var devStores: Record<string, StoreApi<object>>;
}

globalThis.devStores = {};

const panelStorage = createMmkvStore(DEV_PANEL_STORAGE_ID);

/** JSON-serialisable state of a stand-in. It survives a reload, as the real device's would. */
export function createDevStore<State extends object>(
  name: string,
  initialState: State,
): StoreApi<State> {
  const storedState = JSON.parse(panelStorage.getString(name) ?? '{}') as Partial<State>;
  const store = createStore<State>(() => ({ ...initialState, ...storedState }));
  store.subscribe((state) => panelStorage.set(name, JSON.stringify(state)));
  globalThis.devStores[name] = store;
  return store;
}
