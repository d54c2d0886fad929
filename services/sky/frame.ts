/** Positions in a frame are computed. Its light levels are an illustration, chosen by eye. */
import { HORIZON_ALTITUDE_DEG } from '../../constants/eclipses';
import { MS_PER_SECOND } from '../../constants/units';
import { findFractionalIndex, interpolateLinear, readAtFractionalIndex } from '../math/interpolate';
import type { SkySamples } from './samples';

/** 959.63″, the Sun's apparent radius at 1 au. */
const SUN_RADIUS_DEG = 959.63 / 3600;
const DIAMOND_FADE_S = 20;

/** Lengths are in solar radii, in screen axes. */
export interface SkyFrame {
  moonX: number;
  moonY: number;
  moonRadius: number;
  /** From the Sun's centre to the middle of the crescent, clockwise from the x axis. */
  crescentAngleRad: number;
  /** Of the Sun's centre above the horizon: −1 at sunset, when the upper limb disappears. */
  sunHeight: number;
  /** Layer opacities, 0..1. */
  light: {
    daylight: number;
    haze: number;
    /** 0 while the Sun is covered, otherwise 1. */
    sun: number;
    sunGlow: number;
    /** Stands in for a crescent that is thinner than a pixel. */
    sliver: number;
    diamond: number;
    corona: number;
    /** The reddening of a low Sun. */
    redness: number;
    horizonGlow: number;
  };
}

/** Negative during totality, and infinite where there is none. */
function getSecondsOutsideTotality({ c2, c3 }: SkySamples, timeMs: number): number {
  'worklet';
  return c2 === null || c3 === null ? Infinity : Math.max(c2 - timeMs, timeMs - c3) / MS_PER_SECOND;
}

export function isLightChangingFast(samples: SkySamples, timeMs: number): boolean {
  return Math.abs(getSecondsOutsideTotality(samples, timeMs)) < DIAMOND_FADE_S;
}

export function getSkyFrame(samples: SkySamples, timeMs: number): SkyFrame {
  'worklet';
  const index = findFractionalIndex(samples.timesMs, timeMs);
  const moonX = readAtFractionalIndex(samples.moonX, index);
  const moonY = readAtFractionalIndex(samples.moonY, index);
  const crescentWidth = readAtFractionalIndex(samples.crescentWidth, index);
  const obscuration = readAtFractionalIndex(samples.obscuration, index);
  const sunAltDeg = readAtFractionalIndex(samples.sunAltDeg, index);
  const outsideS = getSecondsOutsideTotality(samples, timeMs);

  const isSunCovered = crescentWidth <= 0;
  const sunlight = interpolateLinear(
    obscuration,
    [0, 0.5, 0.9, 0.99, 1],
    [1, 0.82, 0.45, 0.24, 0.16],
  );
  const darkness = interpolateLinear(outsideS, [0, 40], [1, 0]);
  const altitudeLight = interpolateLinear(sunAltDeg, [-8, -1, 4, 15], [0, 0.35, 0.7, 1]);
  const sunsetGlow = interpolateLinear(sunAltDeg, [-12, -1, 2, 12], [0.1, 1, 0.9, 0]);
  const daylight = sunlight * altitudeLight * (1 - darkness);
  return {
    moonX,
    moonY,
    moonRadius: readAtFractionalIndex(samples.moonRadius, index),
    crescentAngleRad: Math.atan2(-moonY, -moonX),
    sunHeight: (sunAltDeg - HORIZON_ALTITUDE_DEG) / SUN_RADIUS_DEG - 1,
    light: {
      daylight,
      haze: daylight * (1 - sunsetGlow),
      sun: isSunCovered ? 0 : 1,
      sunGlow: interpolateLinear(obscuration, [0, 0.6, 0.97], [1, 0.5, 0]),
      sliver: isSunCovered ? 0 : interpolateLinear(crescentWidth, [0.012, 0.05], [1, 0]),
      diamond: interpolateLinear(outsideS, [-0.5, 0, 3, 8, DIAMOND_FADE_S], [0, 0.7, 1, 0.9, 0]),
      corona: interpolateLinear(outsideS, [-2, 0, 15], [1, 0.6, 0]),
      redness: interpolateLinear(sunAltDeg, [0, 10], [1, 0]),
      horizonGlow: Math.max(sunsetGlow, darkness * 0.85),
    },
  };
}
