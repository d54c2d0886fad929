import { readdirSync, readFileSync } from 'node:fs';
import { join, sep } from 'node:path';

import { PROJECT_ROOT } from '../support/runScript';

const SHIPPED_DIRECTORIES = ['app', 'components', 'constants', 'database', 'services'];

const SHIPPED_FILES = SHIPPED_DIRECTORIES.flatMap((directory) =>
  readdirSync(join(PROJECT_ROOT, directory), { recursive: true, encoding: 'utf8' })
    .filter((path) => /\.(tsx?|kt)$/.test(path))
    .map((path) => `${directory}/${path.replaceAll(sep, '/')}`),
).concat('index.ts');

function readSource(path: string): string {
  return readFileSync(join(PROJECT_ROOT, path), 'utf8');
}

function findFiles(pattern: RegExp): string[] {
  return SHIPPED_FILES.filter((path) => pattern.test(readSource(path)));
}

test('only fetchJson uses a network API', () => {
  const networkApi =
    /\bfetch\b\(|XMLHttpRequest|WebSocket|EventSource|sendBeacon|downloadFile|java\.net/;
  expect(findFiles(networkApi)).toEqual(['services/http/fetchJson.ts']);
});

test('the callers of fetchJson name only the forecast and geocoding hosts', () => {
  const origins = findFiles(/\bfetchJson\(/).flatMap(
    (path) => readSource(path).match(/https?:\/\/[\w.-]+/g) ?? [`none in ${path}`],
  );
  expect(origins.sort()).toEqual([
    'https://api.open-meteo.com',
    'https://geocoding-api.open-meteo.com',
  ]);
});
