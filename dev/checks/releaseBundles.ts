/** Exports the iOS and Android release bundles and checks their contents and size. */
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { FONTS } from '../../constants/theme';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 12_000_000;

type Platform = 'ios' | 'android';

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { ext: string }[] }>;
}

function readOutputJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, relativePath), 'utf8')) as Content;
}

function checkPlatform(platform: Platform): void {
  const { bundle, assets } = readOutputJson<ExportMetadata>('metadata.json').fileMetadata[platform];
  const bundlePath = join(OUTPUT_DIRECTORY, bundle);
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  const findSources = (pattern: RegExp) => sources.filter((source) => pattern.test(source));

  assert.deepEqual(findSources(/^\/index\.ts$/), ['/index.ts'], 'The live entry must be bundled');
  assert.deepEqual(
    findSources(/^\/(dev|__tests__)\//),
    [],
    'dev/ and __tests__/ must not be bundled',
  );
  assert.deepEqual(
    findSources(/lucide-react-native(\.mjs|.*\/icons\/index)/),
    [],
    'Icons must be imported one by one',
  );
  assert.equal(
    assets.filter(({ ext }) => ext === 'ttf').length,
    Object.keys(FONTS).length,
    'Only FONTS must be bundled',
  );

  const { size } = statSync(bundlePath);
  assert.ok(size < MAX_BUNDLE_BYTES, `${bundlePath} is ${size} bytes, limit ${MAX_BUNDLE_BYTES}`);
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules, none from dev/`,
  );
}

// Hermes ships no compiler for Linux on Arm, so the size check applies to the JavaScript there.
const bytecodeFlag =
  process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
execSync(
  `expo export --platform ios --platform android --source-maps --output-dir ${OUTPUT_DIRECTORY} ${bytecodeFlag}`,
  { stdio: 'inherit' },
);
checkPlatform('ios');
checkPlatform('android');
