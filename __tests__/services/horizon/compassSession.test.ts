import type { PermissionState } from '../../../services/device/permission';
import type { Aim } from '../../../services/horizon/aim';
import {
  startCompassSession,
  type CompassServices,
  type CompassStatus,
} from '../../../services/horizon/compassSession';
import type { LocationFix } from '../../../services/location/location';
import type { Attitude, CompassQuality } from '../../../services/orientation/orientation';
import { createAttitude } from '../../support/poses';

/** Decimal year 2027.5 and two sea-level rows of NOAA's WMM2025 test values. */
const NOW_MS = Date.parse('2027-07-02T12:00:00Z');
const ARCTIC = { lat: 80, lon: 0, declinationDeg: 2.59 };
const ANTARCTIC = { lat: -80, lon: -120, declinationDeg: 68.49 };

interface Options {
  isAvailable?: boolean;
  permission?: PermissionState;
  fix?: LocationFix;
}

function startSession({ isAvailable = true, permission = 'granted', fix }: Options = {}) {
  const attitudeListeners = new Set<(attitude: Attitude) => void>();
  const qualityListeners = new Set<(quality: CompassQuality) => void>();
  const requestPermission = jest.fn(() => Promise.resolve<PermissionState>('granted'));
  const services: CompassServices = {
    clock: { getTimeMs: () => NOW_MS, subscribe: jest.fn() },
    location: {
      getPermission: () => Promise.resolve(permission),
      requestPermission,
      getCurrentFix: () => (fix ? Promise.resolve(fix) : Promise.reject(new Error('No fix'))),
      watchFixes: jest.fn(),
    },
    orientation: {
      isAvailable: () => Promise.resolve(isAvailable),
      watchAttitude(listener) {
        attitudeListeners.add(listener);
        return () => attitudeListeners.delete(listener);
      },
      watchCompassQuality(listener) {
        qualityListeners.add(listener);
        return Promise.resolve(() => qualityListeners.delete(listener));
      },
    },
  };
  const statuses: CompassStatus[] = [];
  const aims: Aim[] = [];
  return {
    statuses,
    aims,
    requestPermission,
    stop: startCompassSession(services, ARCTIC, {
      onStatus: (status) => statuses.push(status),
      onAim: (aim) => aims.push(aim),
    }),
    countListeners: () => attitudeListeners.size + qualityListeners.size,
    emitQuality: (quality: CompassQuality) =>
      qualityListeners.forEach((listener) => listener(quality)),
    emitSample: () =>
      attitudeListeners.forEach((listener) =>
        listener(createAttitude({ headingDeg: 100, altitudeDeg: 20 })),
      ),
  };
}

async function startSettledSession(options?: Options) {
  const session = startSession(options);
  await jest.advanceTimersByTimeAsync(0);
  return session;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('reports a status once for many samples', async () => {
  const session = await startSettledSession();
  for (let index = 0; index < 50; index++) session.emitSample();
  expect(session.aims).toHaveLength(50);
  expect(session.statuses).toEqual(['calibrated']);
});

test('uses the declination of initialPosition without a fix', async () => {
  const session = await startSettledSession();
  session.emitSample();
  expect(session.aims[0]?.headingDeg).toBeCloseTo(100 + ARCTIC.declinationDeg);
});

test('uses the declination of the device position once it is known', async () => {
  const session = await startSettledSession({
    fix: { ...ANTARCTIC, elevationM: 0, accuracyM: 10, timeMs: NOW_MS },
  });
  session.emitSample();
  expect(session.aims[0]?.headingDeg).toBeCloseTo(100 + ANTARCTIC.declinationDeg);
});

test('reports an uncalibrated compass', async () => {
  const session = await startSettledSession();
  session.emitQuality('uncalibrated');
  session.emitSample();
  expect(session.statuses).toEqual(['uncalibrated']);
});

test('drops samples after the compass fails', async () => {
  const session = await startSettledSession();
  session.emitQuality('failed');
  session.emitSample();
  expect(session).toMatchObject({ statuses: ['unavailable'], aims: [] });
});

test('reports a timeout and recovers on the next sample', async () => {
  const session = await startSettledSession();
  session.emitSample();
  await jest.advanceTimersByTimeAsync(3000);
  session.emitSample();
  expect(session.statuses).toEqual(['calibrated', 'timedOut', 'calibrated']);
});

test('does not ask for location when a sensor is missing', async () => {
  const session = await startSettledSession({ isAvailable: false, permission: 'undetermined' });
  expect(session.statuses).toEqual(['unavailable']);
  expect(session.requestPermission).not.toHaveBeenCalled();
});

test('does not ask again for a denied permission', async () => {
  const session = await startSettledSession({ permission: 'denied' });
  expect(session.statuses).toEqual(['locationDenied']);
  expect(session.requestPermission).not.toHaveBeenCalled();
});

test('leaves no listener or timer when stopped at any step of its start', async () => {
  for (let microtaskCount = 0; microtaskCount < 20; microtaskCount++) {
    const session = startSession({ permission: 'undetermined' });
    for (let index = 0; index < microtaskCount; index++) await Promise.resolve();
    session.stop();
    await jest.advanceTimersByTimeAsync(0);
    expect(session.countListeners() + jest.getTimerCount()).toBe(0);
  }
});
