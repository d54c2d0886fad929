import type { DeviceService } from '../../services/device/device';
import { systemDevice } from '../../services/device/systemDevice';
import { createDevStore } from '../devStore';

export interface DeviceRequest {
  kind: 'url' | 'settings' | 'share';
  content: string;
}

export const deviceStore = createDevStore<{ lastRequest: DeviceRequest | null }>('device', {
  lastRequest: null,
});

function recordRequest(kind: DeviceRequest['kind'], content: string): Promise<void> {
  deviceStore.setState({ lastRequest: { kind, content } });
  return Promise.resolve();
}

export const devDevice: DeviceService = {
  getLocaleSettings: () => systemDevice.getLocaleSettings(),
  openUrl: (url) => recordRequest('url', url),
  openAppSettings: () => recordRequest('settings', ''),
  shareText: (text) => recordRequest('share', text),
};
