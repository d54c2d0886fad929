/** Static checks of the Android module. They parse its sources and do not compile them. */
import { readdirSync, readFileSync } from 'node:fs';
import { join, parse } from 'node:path';

import { requireNativeModule } from 'expo';
import { XMLValidator } from 'fast-xml-parser';
import { Language, Parser } from 'web-tree-sitter';

import { ANDROID_RESOURCE_DIRECTORY, renderAndroidValues } from '../../../dev/data/widgetResources';
import { systemWidget } from '../../../services/widget/systemWidget.android';
import { findTown } from '../../support/places';
import { PROJECT_ROOT } from '../../support/runScript';
import { buildTestTimeline } from '../../support/widget';

const mockModule = { writeTimeline: jest.fn<void, [string]>() };

jest.mock('expo', () => ({ requireNativeModule: jest.fn(() => mockModule) }));

const RESOURCE_DIRECTORY = join(PROJECT_ROOT, ANDROID_RESOURCE_DIRECTORY);

/** File contents by path relative to `directory`. */
function readFiles(directory: string): Map<string, string> {
  const paths = readdirSync(directory, { recursive: true, encoding: 'utf8' }).filter(
    (path) => parse(path).ext,
  );
  return new Map(paths.map((path) => [path, readFileSync(join(directory, path), 'utf8')]));
}

/** The distinct values of the first capture group, sorted. */
function listMatches(text: string, pattern: RegExp): string[] {
  return [...new Set([...text.matchAll(pattern)].map((match) => match[1]!))].sort();
}

const resourceFiles = readFiles(RESOURCE_DIRECTORY);
const xmlFiles = [...resourceFiles].filter(([path]) => path.endsWith('.xml'));
const xmlSource = xmlFiles.map(([, source]) => source).join('\n');
const kotlinFiles = readFiles(join(RESOURCE_DIRECTORY, '../java'));
const kotlinSource = [...kotlinFiles.values()].join('\n');

/** The source of a layout followed by that of every layout it includes. */
function expandLayout(name: string): string {
  const source = resourceFiles.get(join('layout', `${name}.xml`))!;
  return (
    source +
    listMatches(source, /layout="@layout\/(\w+)"/g)
      .map(expandLayout)
      .join('')
  );
}

test('every Kotlin file parses', async () => {
  await Parser.init();
  const grammarPath = join(
    PROJECT_ROOT,
    'node_modules/@tree-sitter-grammars/tree-sitter-kotlin/tree-sitter-kotlin.wasm',
  );
  const parser = new Parser().setLanguage(
    await Language.load(new Uint8Array(readFileSync(grammarPath))),
  );
  const files: [string, string][] = [...kotlinFiles, ['Invalid.kt', 'fun render( {']];
  const invalidFiles = files.filter(([, source]) => parser.parse(source)!.rootNode.hasError);
  expect(invalidFiles.map(([path]) => path)).toEqual(['Invalid.kt']);
});

test('every XML resource is well formed', () => {
  expect(xmlFiles.filter(([, source]) => XMLValidator.validate(source) !== true)).toEqual([]);
});

test('every resource that Kotlin or XML names exists', () => {
  const definedResources = [
    ...[...resourceFiles.keys()].map(
      (path) => `${parse(path).dir.split('-')[0]}/${parse(path).name}`,
    ),
    ...listMatches(xmlSource, /<((?:string|color|style) name="\w+)"/g).map((tag) =>
      tag.replace(' name="', '/'),
    ),
    ...listMatches(xmlSource, /@\+(id\/\w+)/g),
  ];
  const references = [
    ...listMatches(kotlinSource, /\bR\.(\w+\.\w+)/g).map((name) => name.replace('.', '/')),
    ...listMatches(xmlSource, /@(\w+\/\w+)/g),
  ];
  expect(references).toContain('layout/widget_small');
  expect(references.filter((reference) => !definedResources.includes(reference))).toEqual([]);
});

test.each(['widget_small', 'widget_medium', 'widget_large'])(
  '%s has every view that Kotlin binds in all sizes',
  (name) => {
    expect(listMatches(expandLayout(name), /@\+id\/(?!widget_contact)(\w+)/g)).toEqual(
      listMatches(kotlinSource, /R\.id\.(?!widget_contact)(\w+)/g),
    );
  },
);

test.each(['widget_medium_info.xml', 'widget_large_info.xml'])(
  'the default width in %s selects a wide layout',
  (fileName) => {
    const source = resourceFiles.get(join('xml', fileName))!;
    const [defaultWidthDp] = listMatches(source, /minWidth="(\d+)dp"/g);
    const [thresholdDp] = listMatches(kotlinSource, /MIN_MEDIUM_WIDTH_DP = (\d+)/g);
    expect(Number(defaultWidthDp)).toBeGreaterThanOrEqual(Number(thresholdDp));
  },
);

test('layouts use only classes that RemoteViews can inflate', () => {
  expect(listMatches(xmlSource, /<([A-Z][\w.]+)/g)).toEqual([
    'Chronometer',
    'FrameLayout',
    'ImageView',
    'LinearLayout',
    'TextView',
  ]);
});

test('the generated strings and colours match the app’s constants', () => {
  for (const [path, expectedContent] of Object.entries(renderAndroidValues())) {
    expect(resourceFiles.get(join(path))).toBe(expectedContent);
  }
});

describe('the adapter', () => {
  beforeAll(() => systemWidget.writeTimeline(buildTestTimeline(findTown('Tarifa'))));

  test('calls the module and function that Kotlin defines', () => {
    expect(jest.mocked(requireNativeModule).mock.lastCall).toEqual(
      listMatches(kotlinSource, /\bName\("(\w+)"\)/g),
    );
    expect(listMatches(kotlinSource, /AsyncFunction\("(\w+)"\)/g)).toEqual(Object.keys(mockModule));
  });

  test('writes exactly the keys that Kotlin reads, with the same types', () => {
    const writtenKeys = new Set<string>();
    JSON.parse(mockModule.writeTimeline.mock.lastCall![0], (key, value: unknown) => {
      // Array indices and event ids are not field names.
      if (/^[a-z]/.test(key))
        writtenKeys.add(`${key}: ${Array.isArray(value) ? 'array' : typeof value}`);
      return value;
    });
    const jsonTypes: Record<string, string> = {
      String: 'string',
      Boolean: 'boolean',
      Int: 'number',
      Long: 'number',
      Double: 'number',
      JSONObject: 'object',
      JSONArray: 'array',
    };
    const readKeys = [...kotlinSource.matchAll(/\.get(\w+)\("(\w+)"\)/g)].map(
      ([, type, key]) => `${key}: ${jsonTypes[type!]}`,
    );
    expect(new Set(readKeys)).toEqual(writtenKeys);
  });
});
