import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { PROJECT_ROOT, runPackageScript } from './runScript';

const CONFIG_SOURCES = ['app.config.ts', 'package.json', 'assets', 'constants', 'services/widget'];

/** Only Android has a key, so that both outcomes are covered. */
const BUILD_ENV = { GOOGLE_MAPS_ANDROID_API_KEY: 'android-test-key', GOOGLE_MAPS_IOS_API_KEY: '' };

interface LinkedModule {
  packageName: string;
  projects?: { sourceDir: string; modules: { classifier: string }[] }[];
}

/** Runs `expo prebuild` in a temporary copy of the project, which is removed after the tests. */
export function prebuildProject(platform: 'ios' | 'android') {
  const directory = mkdtempSync(join(tmpdir(), 'umbraline-prebuild-'));
  afterAll(() => rmSync(directory, { recursive: true }));
  for (const path of CONFIG_SOURCES) {
    cpSync(join(PROJECT_ROOT, path), join(directory, path), { recursive: true });
  }
  symlinkSync(join(PROJECT_ROOT, 'node_modules'), join(directory, 'node_modules'), 'junction');
  const runExpo = (...args: string[]) =>
    runPackageScript('expo/bin/cli', args, directory, BUILD_ENV);
  runExpo('prebuild', '--no-install', '--platform', platform);

  return {
    readFile: (path: string) => readFileSync(join(directory, platform, path), 'utf8'),
    getPublicConfig: (): unknown => JSON.parse(runExpo('config', '--type', 'public', '--json')),
  };
}

export function listLinkedModules(platform: 'apple' | 'android'): LinkedModule[] {
  const output = runPackageScript('expo/bin/autolinking', [
    'resolve',
    '--platform',
    platform,
    '--json',
  ]);
  return (JSON.parse(output) as { modules: LinkedModule[] }).modules;
}
