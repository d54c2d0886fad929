import { LANGUAGES } from '../../constants/languages';
import { version } from '../../package.json';
import { listLinkedModules, prebuildProject } from '../support/prebuild';

const { readFile } = prebuildProject('ios');
const infoPlist = readFile('Umbraline/Info.plist');
const entitlements = readFile('Umbraline/Umbraline.entitlements');
const xcodeProject = readFile('Umbraline.xcodeproj/project.pbxproj');

function listKeys(plist: string): string[] {
  return [...plist.matchAll(/<key>(.+?)<\/key>/g)].map((match) => match[1]!);
}

/** The string at `key`, or the first string of the array at `key`. */
function getString(plist: string, key: string): string | undefined {
  return new RegExp(`<key>${key}</key>\\s*(?:<array>\\s*)?<string>(.*?)</string>`).exec(plist)?.[1];
}

/** The text of the project object that starts with `pattern`. */
function getProjectObject(pattern: string): string {
  return new RegExp(`${pattern}[^}]+`).exec(xcodeProject)![0];
}

describe('the widget', () => {
  const target = getProjectObject('isa = PBXNativeTarget;\\s+name = ExpoWidgetsTarget');
  const widgetSource = readFile('ExpoWidgetsTarget/CountdownWidget.swift');

  test('is an app extension target', () => {
    expect(target).toContain('com.apple.product-type.app-extension');
    expect(xcodeProject).toContain('PRODUCT_BUNDLE_IDENTIFIER = "app.umbraline.widget"');
  });

  test('has three families', () => {
    expect(widgetSource).toContain(
      '.supportedFamilies([.systemSmall, .systemMedium, .systemLarge])',
    );
  });

  test.each(['Umbraline', 'ExpoWidgetsTarget'])('shares its app group with target %s', (name) => {
    const targetEntitlements = readFile(`${name}/${name}.entitlements`);
    expect(getString(targetEntitlements, 'com.apple.security.application-groups')).toBe(
      'group.app.umbraline',
    );
  });

  test.each([
    ['Sources', 'WindowedTimelineProvider.swift'],
    ['Resources', 'Assets.xcassets'],
    ['Resources', 'Localizable.strings'],
    ['Resources', 'PrivacyInfo.xcprivacy'],
  ])('has a %s phase with %s', (phaseName, fileName) => {
    const phaseId = new RegExp(`(\\w+) /\\* ${phaseName} \\*/`).exec(target)![1];
    expect(getProjectObject(`${phaseId} /\\* ${phaseName} \\*/ = `)).toContain(fileName);
  });

  test('takes its entries from a provider that the target defines', () => {
    const providerName = /provider: (\w+)\(name: name\)/.exec(widgetSource)![1];
    const sourcePath = new RegExp(`path = "(\\S+/${providerName}\\.swift)"`).exec(xcodeProject)![1];
    expect(readFile(`ExpoWidgetsTarget/${sourcePath}`)).toContain(
      `struct ${providerName}: TimelineProvider`,
    );
  });

  test('refers to the app’s privacy manifest', () => {
    const manifestPath = /path = "(\.\.\S+\.xcprivacy)"/.exec(xcodeProject)![1];
    expect(readFile(`ExpoWidgetsTarget/${manifestPath}`)).toContain('NSPrivacyAccessedAPITypes');
  });

  test('leaves AppGroupIdentifier unset, which would move MMKV’s files', () => {
    expect(listKeys(infoPlist)).not.toContain('AppGroupIdentifier');
  });

  test('refers to an asset catalogue that has the corona', () => {
    const catalogPath = /path = "(\S+\/Assets\.xcassets)"/.exec(xcodeProject)![1];
    expect(readFile(`ExpoWidgetsTarget/${catalogPath}/Corona.imageset/corona.png`)).toContain(
      'PNG',
    );
  });

  test('has a gallery name that Romanian translates', () => {
    const displayName = /configurationDisplayName\((.+)\)/.exec(widgetSource)![1];
    expect(readFile('Umbraline/Supporting/ro.lproj/Localizable.strings')).toContain(
      `${displayName} = "Până la eclipsă"`,
    );
  });

  test('links expo-widgets and not the Android module', () => {
    const names = listLinkedModules('apple').map(({ packageName }) => packageName);
    expect(names.filter((name) => name.includes('widget'))).toEqual(['expo-widgets']);
  });

  test.each(['CFBundleShortVersionString', 'CFBundleVersion'])('has the app’s %s', (key) => {
    expect(getString(readFile('ExpoWidgetsTarget/Info.plist'), key)).toBe(
      getString(infoPlist, key),
    );
  });
});

test('has the package’s version', () => {
  expect(getString(infoPlist, 'CFBundleShortVersionString')).toBe(version);
});

test('has an icon and a splash image', () => {
  expect(readFile('Umbraline/Images.xcassets/AppIcon.appiconset/Contents.json')).toContain('.png');
  expect(readFile('Umbraline/SplashScreen.storyboard')).toContain('image="SplashScreenLogo"');
});

test('asks only for location in use and motion', () => {
  expect(listKeys(infoPlist).filter((key) => key.includes('UsageDescription'))).toEqual([
    // A build phase of expo-dev-launcher removes this one from release builds.
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
  ]);
});

test.each(['NSLocationWhenInUseUsageDescription', 'NSMotionUsageDescription'])(
  '%s differs in each language',
  (key) => {
    const texts = LANGUAGES.flatMap((language) =>
      readFile(`Umbraline/Supporting/${language}.lproj/InfoPlist.strings`)
        .split('\n')
        .filter((line) => line.includes(key)),
    );
    expect(new Set(texts).size).toBe(4);
  },
);

test('has no background modes', () => {
  expect(listKeys(infoPlist)).not.toContain('UIBackgroundModes');
});

test('is entitled to time-sensitive notifications and the app group, but not to push', () => {
  expect(listKeys(entitlements)).toEqual([
    'com.apple.developer.usernotifications.time-sensitive',
    'com.apple.security.application-groups',
  ]);
});

describe('the privacy manifest', () => {
  const manifest = readFile('Umbraline/PrivacyInfo.xcprivacy');

  test('declares no tracking and no collected data', () => {
    expect(manifest).toMatch(/NSPrivacyTracking<\/key>\s*<false\/>/);
    expect(manifest).toMatch(/NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
  });

  test('gives the reason for the app group’s user defaults', () => {
    expect(manifest).toContain('<string>1C8F.1</string>');
  });
});
