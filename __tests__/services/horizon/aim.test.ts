import * as fc from 'fast-check';

import { getAim, getTurn, unwrapAngle } from '../../../services/horizon/aim';
import { createUniformArbitrary } from '../../support/arbitraries';
import { createAttitude } from '../../support/poses';

describe('getAim', () => {
  test.each([-90, -75, -45, -10, -0.01, 0.01, 10, 45, 78, 90])(
    'keeps the heading with the back facing altitude %d°',
    (altitudeDeg) => {
      const aim = getAim(createAttitude({ headingDeg: 283, altitudeDeg }), 0);
      expect(aim.headingDeg).toBeCloseTo(283, 4);
      expect(aim.altitudeDeg).toBeCloseTo(altitudeDeg, 4);
    },
  );

  test('recovers any raised pose, however the screen is rolled', () => {
    const poseArbitrary = fc.record({
      headingDeg: createUniformArbitrary(0.1, 359.9),
      altitudeDeg: createUniformArbitrary(-30, 70),
      rollDeg: createUniformArbitrary(-179, 179),
    });
    fc.assert(
      fc.property(poseArbitrary, (pose) => {
        const aim = getAim(createAttitude(pose), 0);
        expect(aim.headingDeg).toBeCloseTo(pose.headingDeg, 4);
        expect(aim.altitudeDeg).toBeCloseTo(pose.altitudeDeg, 4);
        expect(aim.rollDeg).toBeCloseTo(pose.rollDeg, 4);
      }),
    );
  });

  test('follows the top edge of a flat device that leans sideways', () => {
    const attitude = createAttitude({ headingDeg: 95, altitudeDeg: -90, sideTiltDeg: 20 });
    expect(getAim(attitude, 0).headingDeg).toBeCloseTo(95, 4);
  });

  test('moves the heading by under 1° per degree of tilt with the screen rolled 10°', () => {
    const headingsDeg = Array.from({ length: 181 }, (_, index) => {
      const attitude = createAttitude({ headingDeg: 95, altitudeDeg: index - 90, rollDeg: 10 });
      return getAim(attitude, 0).headingDeg;
    });
    const stepsDeg = headingsDeg
      .slice(1)
      .map((headingDeg, index) => Math.abs(headingDeg - headingsDeg[index]!));
    expect(Math.max(...stepsDeg)).toBeLessThan(1);
  });

  test.each([-90, -45, 30])(
    'compensates for a landscape interface at altitude %d°',
    (altitudeDeg) => {
      const aim = getAim(createAttitude({ headingDeg: 95, altitudeDeg, rollDeg: -90 }, 90), 0);
      expect(aim.headingDeg).toBeCloseTo(95, 4);
      expect(aim.rollDeg).toBeCloseTo(0, 4);
    },
  );

  test('adds an easterly declination and wraps past north', () => {
    expect(getAim(createAttitude({ headingDeg: 358, altitudeDeg: 20 }), 5).headingDeg).toBeCloseTo(
      3,
      4,
    );
  });
});

test.each([
  { previousDeg: 359, angleDeg: 1, expectedDeg: 361 },
  { previousDeg: 1, angleDeg: 359, expectedDeg: -1 },
  { previousDeg: 725, angleDeg: 350, expectedDeg: 710 },
])(
  'unwrapAngle continues from $previousDeg° to $expectedDeg°',
  ({ previousDeg, angleDeg, expectedDeg }) => {
    expect(unwrapAngle(angleDeg, previousDeg)).toBe(expectedDeg);
  },
);

describe('getTurn', () => {
  test.each([
    { headingDeg: 60, azimuthDeg: 95, expected: 'right' },
    { headingDeg: 10, azimuthDeg: 287, expected: 'left' },
    { headingDeg: 270, azimuthDeg: 95, expected: 'around' },
    { headingDeg: 359, azimuthDeg: 2, expected: 'aligned' },
  ])('from $headingDeg° to $azimuthDeg° is $expected', ({ headingDeg, azimuthDeg, expected }) => {
    expect(getTurn(headingDeg, azimuthDeg, null)).toBe(expected);
  });

  test.each(['aligned', 'right'] as const)(
    'stays %s just outside the aligned limit',
    (previousTurn) => {
      expect(getTurn(88, 95, previousTurn)).toBe(previousTurn);
    },
  );
});
