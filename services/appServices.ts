import type { KeyValueStore } from '../database/keyValueStore';
import type { Clock } from './clock/clock';
import type { ConnectivityService } from './connectivity/connectivity';
import type { DeviceService } from './device/device';
import type { KeepAwakeService } from './keepAwake/keepAwake';
import type { LocationService } from './location/location';
import type { TileMap } from './map/tileMap';
import type { NotificationService } from './notifications/notifications';
import type { OrientationService } from './orientation/orientation';
import type { PlaceSearch } from './search/placeSearch';
import type { SpeechService } from './speech/speech';
import type { VibrationService } from './vibration/vibration';
import type { ForecastService } from './weather/forecastService';
import type { WidgetService } from './widget/widget';

/** Every external dependency of the app. Each entry point supplies one complete set. */
export interface AppServices {
  clock: Clock;
  store: KeyValueStore;
  device: DeviceService;
  location: LocationService;
  speech: SpeechService;
  vibration: VibrationService;
  keepAwake: KeepAwakeService;
  notifications: NotificationService;
  placeSearch: PlaceSearch;
  forecast: ForecastService;
  connectivity: ConnectivityService;
  widget: WidgetService;
  orientation: OrientationService;
  /** Null when the build has no map key. */
  tileMap: TileMap | null;
}
