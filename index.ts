import { registerApp } from './components/root/registerApp';
import { createMmkvStore } from './database/mmkvStore';
import { createSystemClock } from './services/clock/systemClock';
import { expoConnectivity } from './services/connectivity/expoConnectivity';
import { systemDevice } from './services/device/systemDevice';
import { expoKeepAwake } from './services/keepAwake/expoKeepAwake';
import { expoLocation } from './services/location/expoLocation';
import { getGoogleTileMap } from './services/map/googleTileMap';
import { expoNotifications } from './services/notifications/expoNotifications';
import { expoOrientation } from './services/orientation/expoOrientation';
import { createOpenMeteoPlaceSearch } from './services/search/openMeteoPlaceSearch';
import { expoSpeech } from './services/speech/expoSpeech';
import { systemVibration } from './services/vibration/systemVibration';
import { createOpenMeteoForecast } from './services/weather/openMeteoForecast';
import { systemWidget } from './services/widget/systemWidget';

registerApp({
  clock: createSystemClock(),
  store: createMmkvStore('umbraline'),
  device: systemDevice,
  location: expoLocation,
  speech: expoSpeech,
  vibration: systemVibration,
  keepAwake: expoKeepAwake,
  notifications: expoNotifications,
  placeSearch: createOpenMeteoPlaceSearch(),
  forecast: createOpenMeteoForecast(),
  connectivity: expoConnectivity,
  widget: systemWidget,
  orientation: expoOrientation,
  tileMap: getGoogleTileMap(),
});
