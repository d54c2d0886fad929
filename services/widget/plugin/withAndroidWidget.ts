import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

import { WIDGET_SIZES, type WidgetSize } from '../../../constants/widget';

const KOTLIN_PACKAGE = 'app.umbraline.widget';

const PROVIDER_CLASSES: Record<WidgetSize, string> = {
  small: 'SmallWidgetProvider',
  medium: 'MediumWidgetProvider',
  large: 'LargeWidgetProvider',
};

/** Each of these clears the alarm, or changes what the timer must show. */
const REFRESH_ACTIONS = [
  'android.intent.action.BOOT_COMPLETED',
  'android.intent.action.MY_PACKAGE_REPLACED',
  'android.intent.action.TIME_SET',
  'android.app.action.SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED',
];

function createReceiver(className: string, actions: string[]) {
  return {
    $: { 'android:name': `${KOTLIN_PACKAGE}.${className}`, 'android:exported': 'false' as const },
    'intent-filter': [{ action: actions.map((action) => ({ $: { 'android:name': action } })) }],
  };
}

function createProvider(size: WidgetSize) {
  const receiver = createReceiver(PROVIDER_CLASSES[size], [
    'android.appwidget.action.APPWIDGET_UPDATE',
  ]);
  return {
    ...receiver,
    $: { ...receiver.$, 'android:label': `@string/widget_${size}_name` },
    'meta-data': [
      {
        $: {
          'android:name': 'android.appwidget.provider',
          'android:resource': `@xml/widget_${size}_info`,
        },
      },
    ],
  };
}

const withAndroidWidget: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    const otherReceivers = (application.receiver ?? []).filter(
      (receiver) => !receiver.$['android:name'].startsWith(KOTLIN_PACKAGE),
    );
    application.receiver = [
      ...otherReceivers,
      ...WIDGET_SIZES.map(createProvider),
      createReceiver('RefreshReceiver', REFRESH_ACTIONS),
    ];
    return manifestConfig;
  });

export default withAndroidWidget;
