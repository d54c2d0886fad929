/** Device poses built with quaternions, independently of the app's Euler angle maths. */
import type { Attitude } from '../../services/orientation/orientation';

type Vector = [x: number, y: number, z: number];
type Quaternion = [w: number, ...Vector];

export interface Pose {
  /** Magnetic bearing that the holder faces. */
  headingDeg: number;
  /** Altitude that the back of the device faces. */
  altitudeDeg: number;
  /** Clockwise turn about the screen's normal. */
  rollDeg?: number;
  /** Turn about the device's long axis, right edge down. */
  sideTiltDeg?: number;
}

function multiply([aw, ax, ay, az]: Quaternion, [bw, bx, by, bz]: Quaternion): Quaternion {
  return [
    aw * bw - ax * bx - ay * by - az * bz,
    aw * bx + ax * bw + ay * bz - az * by,
    aw * by - ax * bz + ay * bw + az * bx,
    aw * bz + ax * by - ay * bx + az * bw,
  ];
}

function createRotation([x, y, z]: Vector, angleDeg: number): Quaternion {
  const halfAngle = (angleDeg * Math.PI) / 360;
  const sine = Math.sin(halfAngle);
  return [Math.cos(halfAngle), x * sine, y * sine, z * sine];
}

/**
 * The Z-X-Y Euler angles of `pose`, extracted as SensorManager.getOrientation does.
 * `worldXBearingDeg` is the bearing of the world's x axis: 90 on Android and 0 on iOS.
 */
export function getEulerAngles(pose: Pose, worldXBearingDeg: number) {
  const [w, x, y, z] = [
    createRotation([0, 0, 1], worldXBearingDeg - 90 - pose.headingDeg),
    createRotation([1, 0, 0], 90 + pose.altitudeDeg),
    createRotation([0, 0, 1], -(pose.rollDeg ?? 0)),
    createRotation([0, 1, 0], pose.sideTiltDeg ?? 0),
  ].reduce(multiply);
  return {
    alpha: -Math.atan2(2 * (x * y - z * w), 1 - 2 * (x * x + z * z)),
    beta: Math.asin(2 * (y * z + x * w)),
    gamma: Math.atan2(-2 * (x * z - y * w), 1 - 2 * (x * x + y * y)),
  };
}

export function createAttitude(pose: Pose, screenRotationDeg = 0): Attitude {
  const { alpha, beta, gamma } = getEulerAngles(pose, 90);
  return { yawRad: alpha, pitchRad: beta, rollRad: gamma, screenRotationDeg };
}
