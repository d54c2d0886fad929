import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwakeService } from './keepAwake';

export const expoKeepAwake: KeepAwakeService = {
  activate: (tag) => void activateKeepAwakeAsync(tag),
  deactivate: (tag) => void deactivateKeepAwake(tag),
};
