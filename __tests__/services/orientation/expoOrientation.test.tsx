import { watchHeadingAsync } from 'expo-location';
import { DeviceMotion, type DeviceMotionMeasurement } from 'expo-sensors';
import { Platform, type PlatformIOSStatic } from 'react-native';

import { getAim, type Aim } from '../../../services/horizon/aim';
import { expoOrientation } from '../../../services/orientation/expoOrientation';
import { getEulerAngles, type Pose } from '../../support/poses';

jest.mock('expo-location', () => ({ watchHeadingAsync: jest.fn() }));
jest.mock('expo-sensors', () => ({
  DeviceMotion: { addListener: jest.fn(), setUpdateInterval: jest.fn() },
}));

const IS_IOS = Platform.OS === 'ios';
const deviceMotion = jest.mocked(DeviceMotion);
const removeSubscription = jest.fn();

function createMeasurement(pose: Pose, orientation = 0) {
  return { orientation, rotation: getEulerAngles(pose, IS_IOS ? 0 : 90) };
}

function readAims(...measurements: object[]): Aim[] {
  const aims: Aim[] = [];
  expoOrientation.watchAttitude((attitude) => aims.push(getAim(attitude, 0)));
  const [listener] = deviceMotion.addListener.mock.lastCall!;
  measurements.forEach((measurement) => listener(measurement as DeviceMotionMeasurement));
  return aims;
}

async function watchQuality() {
  const listener = jest.fn();
  await expoOrientation.watchCompassQuality(listener);
  const [emitHeading, emitError] = jest.mocked(watchHeadingAsync).mock.lastCall!;
  return { listener, emitHeading, emitError };
}

beforeEach(() => {
  jest.restoreAllMocks();
  removeSubscription.mockClear();
  deviceMotion.addListener.mockReturnValue({ remove: removeSubscription });
  jest.mocked(watchHeadingAsync).mockResolvedValue({ remove: removeSubscription });
});

test.each([-90, -40, 2, 38, 82])('converts the platform frame at altitude %d°', (altitudeDeg) => {
  const [aim] = readAims(createMeasurement({ headingDeg: 95, altitudeDeg }));
  expect(aim?.headingDeg).toBeCloseTo(95);
  expect(aim?.altitudeDeg).toBeCloseTo(altitudeDeg);
});

test('keeps the heading of a landscape tablet that is laid flat', () => {
  if (IS_IOS) jest.spyOn(Platform as PlatformIOSStatic, 'isPad', 'get').mockReturnValue(true);
  const pose = { headingDeg: 95, rollDeg: -90 };
  const [, flatAim] = readAims(
    createMeasurement({ ...pose, altitudeDeg: 10 }, IS_IOS ? -90 : 90),
    createMeasurement({ ...pose, altitudeDeg: -85 }, IS_IOS ? 0 : 90),
  );
  expect(flatAim?.headingDeg).toBeCloseTo(95);
});

test('reports the roll of a phone on its side, whose interface stays in portrait', () => {
  const [aim] = readAims(
    createMeasurement({ headingDeg: 95, altitudeDeg: 10, rollDeg: -90 }, IS_IOS ? -90 : 0),
  );
  expect(aim?.rollDeg).toBeCloseTo(-90);
});

test.each([undefined, { alpha: 0, beta: NaN, gamma: 0 }])(
  'skips a measurement with rotation=%p',
  (rotation) => {
    expect(readAims({ orientation: 0, rotation })).toEqual([]);
  },
);

test.each([
  { accuracy: 0, expected: 'uncalibrated' },
  { accuracy: 1, expected: 'uncalibrated' },
  { accuracy: 2, expected: IS_IOS ? 'uncalibrated' : 'calibrated' },
  { accuracy: 3, expected: 'calibrated' },
])('reports accuracy $accuracy as $expected', async ({ accuracy, expected }) => {
  const { listener, emitHeading } = await watchQuality();
  emitHeading({ accuracy, magHeading: 0, trueHeading: -1 });
  expect(listener.mock.calls).toEqual([[expected]]);
});

test('reports a heading error as failed', async () => {
  const { listener, emitError } = await watchQuality();
  emitError?.('Heading updates not available');
  expect(listener.mock.calls).toEqual([['failed']]);
});

test('removes both native subscriptions', async () => {
  expoOrientation.watchAttitude(jest.fn())();
  (await expoOrientation.watchCompassQuality(jest.fn()))();
  expect(removeSubscription).toHaveBeenCalledTimes(2);
});
