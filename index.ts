import { registerApp } from './components/root/registerApp';
import { createMmkvStore } from './database/mmkvStore';
import { createSystemClock } from './services/clock/systemClock';
import { systemDevice } from './services/device/systemDevice';
import { expoLocation } from './services/location/expoLocation';

registerApp({
  clock: createSystemClock(),
  store: createMmkvStore('umbraline'),
  device: systemDevice,
  location: expoLocation,
});
