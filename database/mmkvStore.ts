import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStore } from './keyValueStore';

export function createMmkvStore(id: string): KeyValueStore {
  return createMMKV({ id });
}
