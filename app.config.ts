import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'app.umbraline';
const NIGHT_BACKGROUND = '#080A14';

const config: ExpoConfig = {
  name: 'Umbraline',
  slug: 'umbraline',
  scheme: 'umbraline',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: NIGHT_BACKGROUND,
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/emblem.png',
      monochromeImage: './assets/monochromeIcon.png',
      backgroundColor: NIGHT_BACKGROUND,
    },
  },
  plugins: [
    'expo-router',
    [
      'expo-splash-screen',
      { image: './assets/emblem.png', imageWidth: 200, backgroundColor: NIGHT_BACKGROUND },
    ],
  ],
};

export default config;
