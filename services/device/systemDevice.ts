import { getCalendars, getLocales } from 'expo-localization';
import { Linking, Share } from 'react-native';

import { LANGUAGES } from '../../constants/languages';
import type { DeviceService } from './device';

export const systemDevice: DeviceService = {
  getLocaleSettings() {
    const [language = 'en'] = getLocales().flatMap(({ languageCode }) =>
      LANGUAGES.filter((supported) => supported === languageCode),
    );
    return { language, timeFormat: getCalendars()[0].uses24hourClock === false ? '12' : '24' };
  },
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openAppSettings: () => Linking.openSettings(),
  async shareText(text) {
    await Share.share({ message: text });
  },
};
