// Lets this file import the project's other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { ANDROID_PERMISSIONS, BLOCKED_ANDROID_PERMISSIONS } from './constants/androidPermissions';
import { APP_ID, APP_NAME, APP_SCHEME } from './constants/app';
import { LANGUAGES, type Language } from './constants/languages';
import { THEMES } from './constants/theme';
import { systemPrompts } from './constants/translations/systemPrompts';
import { widget } from './constants/translations/widget';
import { name, version } from './package.json';

/** Both stores require a higher number for each upload. */
const BUILD_NUMBER = 1;

/** Apple's required-reason APIs that the libraries call. 1C8F.1 is the widget's app group. */
const REQUIRED_API_REASONS = {
  UserDefaults: ['CA92.1', '1C8F.1'],
  FileTimestamp: ['C617.1'],
  SystemBootTime: ['35F9.1'],
  DiskSpace: ['E174.1'],
};

const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY;
const backgroundColor = THEMES.night.background;

function createIosStrings(language: Language) {
  return {
    NSLocationWhenInUseUsageDescription: systemPrompts[language].location,
    NSMotionUsageDescription: systemPrompts[language].motion,
    // The widget gallery looks its text up by the English string.
    'Localizable.strings': {
      [widget.en.name]: widget[language].name,
      [widget.en.description]: widget[language].description,
    },
  };
}

const config: ExpoConfig = {
  name: APP_NAME,
  slug: name,
  scheme: APP_SCHEME,
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor,
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, { ios: createIosStrings(language) }]),
  ),
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_API_REASONS).map(
        ([category, reasons]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: reasons,
        }),
      ),
    },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    permissions: ANDROID_PERMISSIONS,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/emblem.png',
      monochromeImage: './assets/monochromeIcon.png',
      backgroundColor,
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    './services/widget/plugin/withIosWidget.ts',
    './services/widget/plugin/withAndroidWidget.ts',
    ['expo-splash-screen', { image: './assets/emblem.png', imageWidth: 200, backgroundColor }],
    ['expo-localization', { supportedLocales: LANGUAGES, supportsRTL: false }],
    // Listed before expo-location, whose `motionUsagePermission: false` would remove this text.
    ['expo-sensors', { motionPermission: systemPrompts.en.motion }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: systemPrompts.en.location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notificationIcon.png',
        color: THEMES.night.accent,
        enableRemoteNotifications: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
  ],
  extra: {
    eas: { projectId: process.env.EAS_PROJECT_ID },
    hasGoogleMapsKey: {
      android: Boolean(androidGoogleMapsApiKey),
      ios: Boolean(iosGoogleMapsApiKey),
    },
  },
};

export default config;
