import { localCircumstances } from '../../../services/eclipse';
import { getDestination } from '../../../services/geo/sphere';
import { GLASSES_OFF, GLASSES_ON, TOTALITY_DUE } from '../../support/cueTexts';
import { createEclipseDayHarness } from '../../support/eclipseDayHarness';
import { findTown } from '../../support/places';
import { getReferenceTown } from '../../support/reference';

type Harness = ReturnType<typeof createEclipseDayHarness>;
type Scenario = [name: string, act: (harness: Harness) => unknown];

const TARIFA = getReferenceTown('Tarifa');
const SEVILLE = getReferenceTown('Sevilla');
const SURE_WINDOW = localCircumstances('2027-08-02', TARIFA).sureWindow!;
const OFF_MS = SURE_WINDOW.startMs + 1000;
const ON_MS = SURE_WINDOW.endMs - 10_000;
const START_MS = OFF_MS - 40_000;

async function startInTarifa(fixTimeMs = START_MS): Promise<Harness> {
  const harness = createEclipseDayHarness({ startMs: START_MS });
  await harness.sendFix(TARIFA, { timeMs: fixTimeMs });
  return harness;
}

async function startWithGlassesOff(fixTimeMs?: number): Promise<Harness> {
  const harness = await startInTarifa(fixTimeMs);
  await harness.setClock(OFF_MS);
  return harness;
}

describe('before "glasses off"', () => {
  test('the "glasses on" notification is scheduled', async () => {
    const { utterances } = await startWithGlassesOff();
    expect(utterances).toEqual([{ text: GLASSES_OFF, timeMs: OFF_MS, backupTimeMs: ON_MS }]);
  });

  test.each<Scenario>([
    ['no fix', () => undefined],
    ['a fix good to 501 m', (harness) => harness.sendFix(TARIFA, { accuracyM: 501 })],
    ['a fix of unknown accuracy', (harness) => harness.sendFix(TARIFA, { accuracyM: null })],
    ['a 10-minute-old fix', (harness) => harness.sendFix(TARIFA, { timeMs: OFF_MS - 600_000 })],
    [
      'a fix that arrived future-dated',
      (harness) => harness.sendFix(TARIFA, { timeMs: START_MS + 10_001 }),
    ],
  ])('%s leaves totality unconfirmed', async (_name, act) => {
    const harness = createEclipseDayHarness({ startMs: START_MS });
    await act(harness);
    await harness.setClock(OFF_MS + 500);
    expect(harness.getGlassesState()).toBe('unconfirmed');
    expect(harness.listSpokenTexts()).toEqual([`Tarifa: ${TOTALITY_DUE}`]);
  });

  test.each([{ permission: 'denied' }, { hasExactAlarms: false }, { isSchedulingFailing: true }])(
    'notifications with %j keep the voice from saying it',
    async (changes) => {
      const harness = createEclipseDayHarness({ startMs: START_MS });
      Object.assign(harness.notificationState, changes);
      await harness.sendFix(TARIFA);
      await harness.setClock(OFF_MS);
      await harness.setClock(ON_MS);
      expect(harness.listSpokenTexts()).toEqual([TOTALITY_DUE, GLASSES_ON]);
    },
  );

  test('a cached fix from the path does not replace a newer one outside it', async () => {
    const harness = createEclipseDayHarness({ startMs: START_MS });
    await harness.sendFix(SEVILLE);
    await harness.sendFix(TARIFA, { timeMs: START_MS - 300_000 });
    await harness.setClock(OFF_MS);
    expect(harness.getGlassesState()).toBe('partial');
  });

  test('a failed notification is retried', async () => {
    const harness = createEclipseDayHarness({ startMs: START_MS });
    harness.notificationState.isSchedulingFailing = true;
    await harness.sendFix(TARIFA);
    harness.notificationState.isSchedulingFailing = false;
    await harness.setClock(OFF_MS);
    expect(harness.listSpokenTexts()).toEqual([GLASSES_OFF]);
  });

  test('an app in the background does not say it', async () => {
    const harness = await startInTarifa();
    harness.session.setForeground(false);
    await harness.setClock(OFF_MS);
    expect(harness.listSpokenTexts()).toEqual([TOTALITY_DUE]);
  });

  test('disabling the cues cancels the notification', async () => {
    const harness = await startInTarifa();
    harness.database.settings.update({ cuesEnabled: false });
    await harness.setClock(START_MS);
    expect(harness.scheduled.size).toBe(0);
  });

  test('returning after totality speaks only "glasses on"', async () => {
    const harness = await startInTarifa();
    await harness.setClock(ON_MS + 120_000);
    expect(harness.listSpokenTexts()).toEqual([GLASSES_ON]);
  });
});

describe('with a clock 6 s slow', () => {
  const EXPECTED_UTTERANCES = [
    { text: GLASSES_OFF, timeMs: OFF_MS, backupTimeMs: ON_MS - 4000 },
    { text: GLASSES_ON, timeMs: ON_MS - 4000 },
  ];

  test('"glasses on" comes earlier by the lag beyond 2 s', async () => {
    const harness = await startWithGlassesOff(START_MS + 6000);
    await harness.setClock(ON_MS - 4000);
    expect(harness.utterances).toMatchObject(EXPECTED_UTTERANCES);
  });

  test('a fix dated by that clock does not hide the lag', async () => {
    const harness = await startWithGlassesOff(START_MS + 6000);
    await harness.sendFix(TARIFA);
    await harness.setClock(ON_MS - 4000);
    expect(harness.utterances).toMatchObject(EXPECTED_UTTERANCES);
  });
});

describe('with cues disabled and "Glasses off" on screen', () => {
  async function startWithoutCues(): Promise<Harness> {
    const harness = createEclipseDayHarness({ startMs: OFF_MS });
    harness.database.settings.update({ cuesEnabled: false });
    await harness.sendFix(TARIFA);
    return harness;
  }

  test('the "glasses on" notification is scheduled', async () => {
    const { scheduled } = await startWithoutCues();
    expect([...scheduled.values()]).toMatchObject([{ timeMs: ON_MS }]);
  });

  test('the end vibrates once, without speech', async () => {
    const harness = await startWithoutCues();
    await harness.setClock(ON_MS);
    expect(harness.vibrate.mock.calls).toEqual([['urgent']]);
    expect(harness.listSpokenTexts()).toEqual([]);
  });
});

describe('after "glasses off"', () => {
  test.each<Scenario>([
    ['no change', () => undefined],
    ['disabling the cues', ({ database }) => database.settings.update({ cuesEnabled: false })],
    ['selecting 2026', ({ database }) => database.settings.update({ eventOverride: '2026-08-12' })],
    ['selecting Luxor', ({ database }) => database.selections.put('2027-08-02', findTown('Luxor'))],
    ['a coarse fix at the same place', (harness) => harness.sendFix(TARIFA, { accuracyM: 3000 })],
  ])('"glasses on" comes once and on time after %s', async (_name, act) => {
    const harness = await startWithGlassesOff();
    await act(harness);
    for (const offsetMs of [-1, 0, 1000]) await harness.setClock(ON_MS + offsetMs);
    expect(harness.utterances.slice(1)).toMatchObject([{ text: GLASSES_ON, timeMs: ON_MS }]);
  });

  test.each<Scenario>([
    ['a fix outside the path', (harness) => harness.sendFix(SEVILLE)],
    ['a coarse fix elsewhere', (harness) => harness.sendFix(SEVILLE, { accuracyM: 3000 })],
    ['a future-dated fix', (harness) => harness.sendFix(TARIFA, { timeMs: OFF_MS + 60_000 })],
    ['a clock jump backward', (harness) => harness.setClock(OFF_MS - 3000)],
    ['a clock jump past C4', (harness) => harness.setClock(TARIFA.c4! + 60_000)],
    ['a clock jump to another day', (harness) => harness.setClock(Date.parse('2027-08-05'))],
  ])('"glasses on" comes at once after %s', async (_name, act) => {
    const harness = await startWithGlassesOff();
    await act(harness);
    expect(harness.getGlassesState()).not.toBe('off');
    expect(harness.listSpokenTexts()).toEqual([GLASSES_OFF, GLASSES_ON]);
  });

  test('"glasses on" comes when the fix goes stale', async () => {
    const harness = await startWithGlassesOff(OFF_MS - 570_000);
    await harness.setClock(OFF_MS + 30_000);
    expect(harness.listSpokenTexts()).toEqual([GLASSES_OFF, GLASSES_ON]);
  });

  test('"glasses on" has its own vibration', async () => {
    const harness = await startWithGlassesOff();
    await harness.setClock(ON_MS);
    expect(harness.vibrate.mock.calls).toEqual([['single'], ['urgent']]);
  });

  test('a fix that extends the window does not revert "glasses on"', async () => {
    const harness = await startWithGlassesOff();
    await harness.setClock(ON_MS);
    await harness.sendFix({ ...TARIFA, ...getDestination(TARIFA, 90, 3) });
    expect(harness.getGlassesState()).toBe('afterTotality');
  });

  test('a fix that extends the window does not follow "glasses on" with the warning', async () => {
    const harness = await startWithGlassesOff();
    await harness.setClock(ON_MS);
    await harness.sendFix({ ...TARIFA, ...getDestination(TARIFA, 90, 20) });
    for (let offsetS = 1; offsetS <= 10; offsetS++) await harness.setClock(ON_MS + offsetS * 1000);
    expect(harness.listSpokenTexts()).toEqual([GLASSES_OFF, GLASSES_ON]);
  });

  test('a new language applies to the voice and the notification', async () => {
    const harness = await startWithGlassesOff();
    harness.database.settings.update({ language: 'es' });
    await harness.setClock(OFF_MS + 1000);
    await harness.setClock(ON_MS);
    expect(harness.listSpokenTexts()[1]).toBe('Ponte las gafas. Póntelas ya.');
    expect([...harness.scheduled.values()]).toMatchObject([
      { title: 'Ponte las gafas. Póntelas ya.' },
    ]);
  });

  test('the notification outlives the loss of the position', async () => {
    const harness = await startWithGlassesOff();
    await harness.sendFix(SEVILLE, { accuracyM: 3000 });
    expect([...harness.scheduled.values()]).toMatchObject([{ timeMs: ON_MS }]);
  });

  test('a restart without a fix speaks "glasses on"', async () => {
    const { database } = await startWithGlassesOff();
    const restarted = createEclipseDayHarness({ startMs: OFF_MS + 20_000, database });
    await restarted.setClock(OFF_MS + 20_000);
    expect(restarted.listSpokenTexts()).toEqual([GLASSES_ON]);
  });

  test('a return from the background on a later day is silent', async () => {
    const harness = await startWithGlassesOff();
    harness.session.setForeground(false);
    await harness.setClock(Date.parse('2027-08-05'));
    harness.session.setForeground(true);
    expect(harness.listSpokenTexts()).toEqual([GLASSES_OFF]);
  });
});
