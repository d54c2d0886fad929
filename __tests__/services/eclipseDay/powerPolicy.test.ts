import { MS_PER_MINUTE } from '../../../constants/units';
import { localCircumstances } from '../../../services/eclipse';
import { shouldKeepAwake, shouldTrackPosition } from '../../../services/eclipseDay/powerPolicy';
import { getReferenceTown } from '../../support/reference';

const TARIFA = getReferenceTown('Tarifa');

function createActivity(activeFeature: 'sky' | 'cues' | 'nothing', town = TARIFA) {
  return {
    circumstances: localCircumstances(town.event, town),
    isSkyActive: activeFeature === 'sky',
    areCuesActive: activeFeature === 'cues',
  };
}

test.each([
  ['cues', 59, true],
  ['cues', 61, false],
  ['sky', 61, true],
  ['nothing', -30, false],
] as const)('with %s active, tracking %i min from C4 is %s', (feature, offsetMin, expected) => {
  const nowMs = TARIFA.c4! + offsetMin * MS_PER_MINUTE;
  expect(shouldTrackPosition(createActivity(feature), nowMs)).toBe(expected);
});

test('the cues track all day when the selected place has no eclipse', () => {
  const activity = createActivity('cues', getReferenceTown('Cairo'));
  expect(shouldTrackPosition(activity, Date.parse('2026-08-12T23:00Z'))).toBe(true);
});

test.each([
  ['cues', -61, 'c1', false],
  ['cues', -59, 'c1', true],
  ['sky', -61, 'c1', true],
  ['sky', 1, 'c4', false],
  ['nothing', 1, 'c1', false],
] as const)(
  'with %s active, keep-awake %i min from %s is %s',
  (feature, offsetMin, contact, expected) => {
    const nowMs = TARIFA[contact]! + offsetMin * MS_PER_MINUTE;
    expect(shouldKeepAwake(createActivity(feature), nowMs)).toBe(expected);
  },
);
