/** Runs what the iOS adapter writes on the JavaScript runtime that expo-widgets ships. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { WidgetTimelineEntry } from 'expo-widgets';

import type { LayoutProps } from '../../../services/widget/ios/layoutProps';
import { systemWidget } from '../../../services/widget/systemWidget.ios';
import type { WidgetTimeline } from '../../../services/widget/widget';
import { findTown } from '../../support/places';
import { PROJECT_ROOT } from '../../support/runScript';
import { getReferenceTown } from '../../support/reference';
import { buildTestTimeline } from '../../support/widget';
import { loadWidgetRuntime, type ViewNode, type WidgetRuntime } from '../../support/widgetRuntime';

let mockEntries: WidgetTimelineEntry<LayoutProps>[] = [];

jest.mock('expo-widgets', () => ({
  createWidget: () => ({
    updateTimeline(entries: typeof mockEntries) {
      mockEntries = entries;
    },
  }),
}));

const FAMILIES = ['systemSmall', 'systemMedium', 'systemLarge'];
const TARIFA = findTown('Tarifa');
const TOTAL = buildTestTimeline(TARIFA);
const JANUARY = '2027-01-08T12:00Z';
const BEFORE_TOTALITY = '2027-08-02T08:00Z';
let runtime: WidgetRuntime;

beforeAll(() => {
  runtime = loadWidgetRuntime();
}, 300_000);

async function renderNodes(
  timeline: WidgetTimeline,
  time: string,
  widgetFamily: string,
  widgetRenderingMode = 'fullColor',
) {
  await systemWidget.writeTimeline(timeline);
  const { date, props } = mockEntries.findLast((entry) => entry.date <= new Date(time))!;
  return runtime.renderNodes(props, {
    widgetFamily,
    widgetRenderingMode,
    timestamp: date.getTime(),
  });
}

function listTexts(nodes: ViewNode[]): string[] {
  return nodes.flatMap(({ props }) => props.text ?? []);
}

describe.each(FAMILIES)('%s', (family) => {
  test.each([
    ['no place', buildTestTimeline(null), JANUARY, ['Umbraline', 'Choose where you will watch']],
    ['a day count', TOTAL, JANUARY, ['Tarifa', 'Totality in', '205', 'days']],
    ['a date', buildTestTimeline(TARIFA, { builtAt: 0 }), '1990-01-01', ['Maximum', '12 Aug 2026']],
    ['first contact', TOTAL, '2027-08-02T07:00Z', ['First contact in']],
    ['the partial phase', TOTAL, BEFORE_TOTALITY, ['Totality in']],
    ['totality', TOTAL, '2027-08-02T08:46Z', ['Totality ends in']],
    ['last contact', TOTAL, '2027-08-02T09:00Z', ['Last contact in']],
    ['a passed eclipse', TOTAL, '2027-08-03', ['Eclipse passed']],
    [
      'the next eclipse',
      buildTestTimeline(TARIFA, { eventOverride: '2026-08-12' }),
      JANUARY,
      ['Eclipse passed', 'Next eclipse in', '205'],
    ],
    ['a partial place', buildTestTimeline(findTown('Seville')), JANUARY, ['Maximum in']],
    [
      'a sunset',
      buildTestTimeline(findTown('Tunis'), { builtAt: '2026-08-01', eventOverride: '2026-08-12' }),
      '2026-08-12T18:00Z',
      ['Sunset in'],
    ],
    [
      'no eclipse',
      buildTestTimeline({ ...TARIFA, lat: -34, lon: 151 }),
      JANUARY,
      ['Choose another place'],
    ],
  ])('renders %s', async (_kind, timeline, time, expectedTexts) => {
    expect(listTexts(await renderNodes(timeline, time, family))).toEqual(
      expect.arrayContaining(expectedTexts),
    );
  });

  test('renders before the app’s first launch', () => {
    const nodes = runtime.renderNodes(runtime.initialProps, { widgetFamily: family });
    expect(listTexts(nodes)).toEqual(['Umbraline', 'Choose where you will watch', 'Tap to begin']);
  });

  test('gives the system an interval that ends at the target', async () => {
    const nodes = await renderNodes(TOTAL, BEFORE_TOTALITY, family);
    const [interval] = nodes.flatMap(({ props }) => props.timerInterval ?? []);
    expect(Math.abs(interval!.upper - getReferenceTown('Tarifa').c2!)).toBeLessThan(1000);
  });

  test('has a container background and links to Home', async () => {
    const [root] = await renderNodes(TOTAL, JANUARY, family);
    expect(root!.props.modifiers?.slice(-2)).toMatchObject([
      { $type: 'containerBackground', container: 'widget' },
      { $type: 'widgetURL', url: 'umbraline:///' },
    ]);
  });

  test('uses only views that the widget extension can draw', async () => {
    const rendererSource = readFileSync(
      join(PROJECT_ROOT, 'node_modules/expo-widgets/ios/Widgets/ViewRenderer.swift'),
      'utf8',
    );
    const nodes = await renderNodes(TOTAL, BEFORE_TOTALITY, family);
    expect(nodes.filter(({ type }) => !rendererSource.includes(`case "${type}"`))).toEqual([]);
  });
});

test('the medium family adds the verdict and the local time', async () => {
  expect(listTexts(await renderNodes(TOTAL, JANUARY, 'systemMedium'))).toEqual([
    'Tarifa',
    'Total · 4m\u00A039s',
    'Totality in',
    '205',
    'days',
    '2 Aug 2027 · 10:45 · UTC+2',
  ]);
});

test('the large family speaks every contact and marks the next', async () => {
  const rows = (await renderNodes(TOTAL, BEFORE_TOTALITY, 'systemLarge')).filter(
    ({ type }) => type === 'HStackView',
  );
  expect(rows.flatMap(({ props }) => props.modifiers?.at(-1)?.label ?? [])).toEqual([
    'First contact, 09:40:54',
    'Next: Totality begins, 10:45:09',
    'Maximum, 10:47:28',
    'Totality ends, 10:49:48',
    'Last contact, 12:00:46',
  ]);
});

test('a tinted home screen gets no disks', async () => {
  const nodes = await renderNodes(TOTAL, JANUARY, 'systemLarge', 'accented');
  expect(nodes.map(({ type }) => type)).not.toContain('CircleView');
});

test('entries hold only property list values', async () => {
  await systemWidget.writeTimeline(TOTAL);
  expect(JSON.stringify(mockEntries, (_key, value: unknown) => value ?? null)).not.toContain(
    'null',
  );
});
