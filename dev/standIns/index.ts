import type { AppServices } from '../../services/appServices';
import { devClock } from './clock';
import { devDevice } from './device';
import { devLocation } from './location';
import { devKeyValueStore } from './store';

export const devServices: AppServices = {
  clock: devClock,
  store: devKeyValueStore,
  device: devDevice,
  location: devLocation,
};
