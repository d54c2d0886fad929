import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { XMLParser } from 'fast-xml-parser';

import { ANDROID_RESOURCE_DIRECTORY } from '../../dev/data/widgetResources';
import { dependencies, version } from '../../package.json';
import { listLinkedModules, prebuildProject } from '../support/prebuild';
import { PROJECT_ROOT } from '../support/runScript';

interface Receiver {
  name: string;
  label?: string;
  'intent-filter': { action: { name: string }[] };
  'meta-data'?: { name: string; resource: string }[];
}

interface Manifest {
  'uses-permission'?: { name: string; node?: 'remove' }[];
  application: { allowBackup: string; receiver: Receiver[]; 'meta-data': object[] };
}

function parseManifest(xml: string): Manifest {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (tag) => ['uses-permission', 'receiver', 'action', 'meta-data'].includes(tag),
  });
  return (parser.parse(xml) as { manifest: Manifest }).manifest;
}

function readModuleFile(path: string): string {
  return readFileSync(join(PROJECT_ROOT, ANDROID_RESOURCE_DIRECTORY, '..', path), 'utf8');
}

const { readFile, getPublicConfig } = prebuildProject('android');
const manifest = parseManifest(readFile('app/src/main/AndroidManifest.xml'));
const linkedModules = listLinkedModules('android');

function getReceiver(className: string): Receiver | undefined {
  return manifest.application.receiver.find(
    ({ name }) => name === `app.umbraline.widget.${className}`,
  );
}

/** Merges the app's permissions with those of the installed packages, as Gradle does. */
function listMergedPermissions(): string[] {
  const libraryManifests = [
    ...linkedModules.flatMap(({ projects = [] }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.keys(dependencies).map((name) => join(PROJECT_ROOT, 'node_modules', name, 'android')),
  ]
    .map((directory) => join(directory, 'src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path))
    .map((path) => parseManifest(readFileSync(path, 'utf8')));
  const permissions = [manifest, ...libraryManifests].flatMap(
    (source) => source['uses-permission'] ?? [],
  );
  const names = new Set(permissions.map(({ name }) => name));
  for (const { name, node } of permissions) if (node === 'remove') names.delete(name);
  return [...names].sort();
}

describe('the widget', () => {
  test.each([
    ['SmallWidgetProvider', 'widget_small'],
    ['MediumWidgetProvider', 'widget_medium'],
    ['LargeWidgetProvider', 'widget_large'],
  ])('registers %s with resources that exist', (className, prefix) => {
    expect(getReceiver(className)).toMatchObject({
      label: `@string/${prefix}_name`,
      'intent-filter': { action: [{ name: 'android.appwidget.action.APPWIDGET_UPDATE' }] },
      'meta-data': [{ name: 'android.appwidget.provider', resource: `@xml/${prefix}_info` }],
    });
    expect(readModuleFile('res/values/strings.xml')).toContain(`"${prefix}_name"`);
    expect(readModuleFile(`res/xml/${prefix}_info.xml`)).toContain('<appwidget-provider');
  });

  test.each(['BOOT_COMPLETED', 'MY_PACKAGE_REPLACED', 'TIME_SET'])('refreshes on %s', (action) => {
    expect(getReceiver('RefreshReceiver')?.['intent-filter'].action).toContainEqual({
      name: `android.intent.action.${action}`,
    });
  });

  test('registers exactly the receivers that Kotlin declares', () => {
    const declarations = readModuleFile('java/app/umbraline/widget/Receivers.kt').matchAll(
      /^class (\w+)/gm,
    );
    expect(manifest.application.receiver.map(({ name }) => name)).toEqual(
      [...declarations].map(([, className]) => `app.umbraline.widget.${className}`),
    );
  });

  test('links the Kotlin module and not expo-widgets', () => {
    expect(linkedModules.filter(({ packageName }) => packageName.includes('widget'))).toMatchObject(
      [
        {
          packageName: 'countdown-widget',
          projects: [{ modules: [{ classifier: 'app.umbraline.widget.CountdownWidgetModule' }] }],
        },
      ],
    );
  });
});

test('has its identifier and the package’s version', () => {
  const buildScript = readFile('app/build.gradle');
  expect(buildScript).toContain("applicationId 'app.umbraline'");
  expect(buildScript).toContain(`versionName "${version}"`);
});

test('has a themed adaptive icon', () => {
  expect(readFile('app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain('<monochrome');
});

test('holds only the permissions that its features use', () => {
  expect(listMergedPermissions()).toEqual(
    [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'HIGH_SAMPLING_RATE_SENSORS',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ].map((name) => `android.permission.${name}`),
  );
});

test('removes the push permission that Firebase Messaging merges in', () => {
  expect(manifest['uses-permission']).toContainEqual({
    name: 'com.google.android.c2dm.permission.RECEIVE',
    node: 'remove',
  });
});

test('is excluded from cloud backup', () => {
  expect(manifest.application.allowBackup).toBe('false');
});

test('puts the Google Maps key in the manifest', () => {
  expect(manifest.application['meta-data']).toContainEqual({
    name: 'com.google.android.geo.API_KEY',
    value: 'android-test-key',
  });
});

test('tells the app which platforms have a Google Maps key', () => {
  expect(getPublicConfig()).toMatchObject({
    extra: { hasGoogleMapsKey: { android: true, ios: false } },
  });
});
