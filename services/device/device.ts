import type { LocaleSettings } from '../../database/settings';

/** Operating system features that hand control to another app or read a system preference. */
export interface DeviceService {
  getLocaleSettings(): LocaleSettings;
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
}
