/** Expected clock times are those of fixtures/towns.csv. */
import { LANGUAGES } from '../../../constants/languages';
import { MS_PER_DAY, MS_PER_MINUTE, MS_PER_SECOND } from '../../../constants/units';
import { createFormatter } from '../../../services/i18n/formatter';
import { buildTimeline } from '../../../services/widget/timeline';
import { getCurrentEntry, type WidgetTimeline } from '../../../services/widget/widget';
import { findTown } from '../../support/places';
import { getReferenceTown } from '../../support/reference';
import { buildTestTimeline } from '../../support/widget';

const TARIFA = findTown('Tarifa');
const REFERENCE = getReferenceTown('Tarifa');
const BEFORE_2026 = { builtAt: '2026-08-01T00:00:00Z' };

function getEntry(timeline: WidgetTimeline, time: string | number) {
  return getCurrentEntry(timeline, new Date(time).getTime());
}

describe('a total place', () => {
  const timeline = buildTestTimeline(TARIFA);

  test('counts whole days to totality and names its date and time', () => {
    expect(getEntry(timeline, '2027-01-08T12:00:00Z').snapshot).toMatchObject({
      status: 'Total',
      statusSuffix: ' · 4m\u00A039s',
      phaseLabel: 'Totality in',
      value: '205',
      unit: 'days',
      footnote: '2 Aug 2027 · 10:45',
      footnoteSuffix: ' · UTC+2',
    });
  });

  test('has one timer for each phase', () => {
    expect(timeline.snapshots.flatMap(({ timer }) => timer?.label ?? [])).toEqual([
      'First contact in',
      'Totality in',
      'Totality ends in',
      'Last contact in',
    ]);
  });

  test('gives a clock time for hosts that cannot run the timer', () => {
    expect(getEntry(timeline, REFERENCE.c1! + MS_PER_MINUTE).snapshot).toMatchObject({
      phaseLabel: 'Totality begins',
      value: '10:45',
      footnote: 'at 10:45:09',
    });
  });

  test('spans totality with one snapshot that gives both times', () => {
    const { snapshot } = getEntry(timeline, REFERENCE.c2! + 2 * MS_PER_SECOND);
    expect(getEntry(timeline, REFERENCE.c3! - 2 * MS_PER_SECOND).snapshot).toBe(snapshot);
    expect(snapshot.footnote).toBe('10:45:09–10:49:48');
  });

  test.each([
    ['First contact', REFERENCE.c1! - 30 * MS_PER_DAY],
    ['Totality begins', REFERENCE.c1! + MS_PER_MINUTE],
    ['Totality ends', REFERENCE.c2! + MS_PER_MINUTE],
    ['Last contact', REFERENCE.c3! + MS_PER_MINUTE],
    [undefined, REFERENCE.c4! + MS_PER_MINUTE],
  ])('marks %s as the next contact', (expectedLabel, nowMs) => {
    const { snapshot, summary } = getEntry(timeline, nowMs);
    expect(summary.contacts[snapshot.nextContactIndex]?.label).toBe(expectedLabel);
  });

  test('ends on "Eclipse passed" when no event follows', () => {
    expect(timeline.snapshots.at(-1)).toMatchObject({
      message: 'Eclipse passed',
      value: '',
      phaseLabel: '',
    });
  });
});

test('a partial place counts to the maximum', () => {
  expect(buildTestTimeline(findTown('Seville')).snapshots[0]).toMatchObject({
    status: 'Partial',
    statusSuffix: ' · 98% covered',
    phaseLabel: 'Maximum in',
  });
});

test('a partial place at the edge says so in every size', () => {
  expect(buildTestTimeline(findTown('Almería')).snapshots[0]).toMatchObject({
    status: 'At the edge',
    statusSuffix: ' · 99.9% covered',
  });
});

test('a total place at the edge leads with the edge, not with "Total"', () => {
  const [snapshot] = buildTestTimeline(findTown('Bilbao'), BEFORE_2026).snapshots;
  expect(snapshot!.status + snapshot!.statusSuffix).toMatch(/^At the edge · Total · \d+s$/);
});

describe('a place where the Sun sets eclipsed', () => {
  const timeline = buildTestTimeline(findTown('Tunis'), {
    ...BEFORE_2026,
    eventOverride: '2026-08-12',
  });

  test('has no timer for a hidden phase', () => {
    const snapshots = timeline.snapshots.filter(({ eventId }) => eventId === '2026-08-12');
    expect(snapshots.flatMap(({ timer }) => timer?.label ?? [])).toEqual([
      'First contact in',
      'Sunset in',
    ]);
  });

  test('marks hidden contacts', () => {
    expect(timeline.summaries['2026-08-12']?.contacts.at(-1)).toMatchObject({
      label: 'Last contact',
      time: 'below horizon',
      isVisible: false,
    });
  });
});

test('a place without an eclipse has no countdown', () => {
  const { snapshots } = buildTestTimeline({ ...TARIFA, lat: -34, lon: 151 });
  expect(snapshots).toMatchObject([
    { status: 'Not visible', message: 'Choose another place', value: '' },
    { status: 'Not visible', message: 'Eclipse passed', value: '' },
  ]);
});

describe('after the 2026 eclipse', () => {
  const input = {
    formatter: createFormatter({ language: 'en', timeFormat: '24' }),
    selections: new Map([
      ['2026-08-12', findTown('Oviedo')],
      ['2027-08-02', TARIFA],
    ]),
  };
  const builtAtMs = Date.parse(BEFORE_2026.builtAt);
  const overriddenTimeline = buildTimeline({ ...input, eventOverride: '2026-08-12' }, builtAtMs);

  test('counts to the next event at the place selected for it', () => {
    expect(getEntry(overriddenTimeline, '2027-01-08T12:00:00Z')).toMatchObject({
      summary: { cityName: 'Oviedo' },
      snapshot: {
        status: 'Eclipse passed',
        phaseLabel: 'Next eclipse in',
        value: '205',
        footnote: '2 Aug 2027 · 10:45',
        footnoteSuffix: ' · Tarifa',
      },
    });
  });

  test('does not repeat the place name when both events share it', () => {
    const [snapshot] = buildTestTimeline(TARIFA, { eventOverride: '2026-08-12' }).snapshots;
    expect(snapshot).toMatchObject({ phaseLabel: 'Next eclipse in', footnoteSuffix: '' });
  });

  test('follows the next event on its final day although 2026 is selected', () => {
    expect(getEntry(overriddenTimeline, REFERENCE.c1! + MS_PER_MINUTE)).toMatchObject({
      summary: { cityName: 'Tarifa' },
      snapshot: { status: 'Total', timer: { label: 'Totality in' } },
    });
  });

  test('switches with the default event when none is selected', () => {
    const timeline = buildTimeline({ ...input, eventOverride: null }, builtAtMs);
    expect(getEntry(timeline, '2026-08-14T00:00:00Z')).toMatchObject({
      summary: { cityName: 'Tarifa' },
      snapshot: { status: 'Total', value: '353' },
    });
  });
});

describe('a clock set decades back', () => {
  const timeline = buildTestTimeline(TARIFA, { builtAt: 0, eventOverride: '2027-08-02' });

  test('gives a bounded timeline', () => {
    expect(timeline.snapshots.length).toBeLessThan(400);
  });

  test('shows the date, not a stale count, once the day counts run out', () => {
    expect(getEntry(timeline, '1990-01-01').snapshot).toMatchObject({
      value: '',
      message: '2 Aug 2027',
    });
  });
});

test.each([
  [1, 'zi'],
  [19, 'zile'],
  [20, 'de zile'],
  [101, 'zile'],
])('%i days in Romanian is "%s"', (days, expectedUnit) => {
  const { snapshots } = buildTestTimeline(TARIFA, { language: 'ro' });
  expect(snapshots.find(({ value }) => value === String(days))?.unit).toBe(expectedUnit);
});

test('follows the 12-hour format', () => {
  const timeline = buildTestTimeline(TARIFA, { timeFormat: '12' });
  expect(getEntry(timeline, REFERENCE.max!).snapshot).toMatchObject({
    value: '10:49',
    unit: 'AM',
    footnote: '10:45:09–10:49:48\u00A0AM',
  });
});

test.each(LANGUAGES)('never mentions glasses or says "now" in %s', (language) => {
  expect(JSON.stringify(buildTestTimeline(TARIFA, { language }))).not.toMatch(
    /glasses|gafas|óculos|ochelari|\b(now|ahora|agora|acum)\b/i,
  );
});

test('keeps a spot name as text', () => {
  const text = '<b>{{verdict}}</b> $t(widget.name) "%s"';
  const timeline = buildTestTimeline({ ...TARIFA, label: { kind: 'text', text } });
  expect(timeline.summaries['2027-08-02']?.cityName).toBe(text);
});

test('asks for a place before one is chosen', () => {
  expect(buildTestTimeline(null, { language: 'es' }).snapshots).toMatchObject([
    { message: 'Elige dónde lo verás' },
  ]);
});
