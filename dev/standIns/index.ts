import type { AppServices } from '../../services/appServices';
import { devClock } from './clock';
import { devConnectivity } from './connectivity';
import { devDevice } from './device';
import { devForecast } from './forecast';
import { devKeepAwake } from './keepAwake';
import { devLocation } from './location';
import { devNotifications } from './notifications';
import { devOrientation } from './orientation';
import { devPlaceSearch } from './placeSearch';
import { devSpeech } from './speech';
import { devKeyValueStore } from './store';
import { getDevTileMap } from './tileMap';
import { devVibration } from './vibration';
import { devWidget } from './widget';

export const devServices: AppServices = {
  clock: devClock,
  store: devKeyValueStore,
  device: devDevice,
  location: devLocation,
  speech: devSpeech,
  vibration: devVibration,
  keepAwake: devKeepAwake,
  notifications: devNotifications,
  placeSearch: devPlaceSearch,
  forecast: devForecast,
  connectivity: devConnectivity,
  widget: devWidget,
  orientation: devOrientation,
  // A getter, so that the dev panel can change it without a reload.
  get tileMap() {
    return getDevTileMap();
  },
};
