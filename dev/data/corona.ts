/** Renders an illustrative solar corona. Its streamers are not a prediction. */
import { PNG } from 'pngjs';

import { CORONA_IMAGE_EXTENT } from '../../constants/corona';
import { RAD_PER_DEG } from '../../constants/units';
import { normalizeSignedAngle } from '../../services/geo/sphere';
import { clamp } from '../../services/math/clamp';

const STREAMERS = [
  { angleDeg: -32, widthDeg: 21, length: 0.78 },
  { angleDeg: 14, widthDeg: 15, length: 0.52 },
  { angleDeg: 58, widthDeg: 13, length: 0.36 },
  { angleDeg: 112, widthDeg: 12, length: 0.4 },
  { angleDeg: 148, widthDeg: 20, length: 0.85 },
  { angleDeg: 196, widthDeg: 17, length: 0.58 },
  { angleDeg: 243, widthDeg: 10, length: 0.33 },
  { angleDeg: 287, widthDeg: 13, length: 0.46 },
];
const FILAMENT_FREQUENCIES = [13, 19, 29, 37, 47, 61, 79, 101, 131, 173];
const INNER_COLOR = [255, 250, 236];
const OUTER_COLOR = [240, 205, 150];

function getFilamentContrast(angleRad: number, height: number): number {
  const bentAngle = angleRad + 0.07 * height * Math.sin(2 * angleRad + 4);
  return FILAMENT_FREQUENCIES.reduce(
    (sum, frequency) => sum + Math.sin(frequency * (bentAngle + frequency)) / frequency ** 0.45,
    0,
  );
}

/** `x` and `y` are in solar radii. Returns 0..1. */
function getBrightness(x: number, y: number): number {
  const radius = Math.hypot(x, y);
  const height = Math.max(0, radius - 1);
  const angleRad = Math.atan2(y, x);
  const streamerLight = STREAMERS.reduce((sum, { angleDeg, widthDeg, length }) => {
    const offset = normalizeSignedAngle(angleRad / RAD_PER_DEG - angleDeg) / widthDeg;
    return sum + Math.exp(-((offset * (1 + 0.6 * height)) ** 2) - height / length);
  }, 0);
  const texture = 1 + 0.36 * Math.min(1, height * 3) * getFilamentContrast(angleRad, height);
  const light =
    3.4 * Math.exp(-height / 0.085) +
    texture * (0.85 * Math.exp(-height / 0.33) + 0.8 * streamerLight);
  const edgeFade = clamp((CORONA_IMAGE_EXTENT - radius) / 1.3, 0, 1) ** 1.5;
  return (1 - Math.exp(-light)) * edgeFade;
}

export function renderCoronaPng(sizePx: number): Buffer {
  const png = new PNG({ width: sizePx, height: sizePx });
  const toSolarRadii = (pixel: number) => ((2 * (pixel + 0.5)) / sizePx - 1) * CORONA_IMAGE_EXTENT;
  for (let row = 0; row < sizePx; row++) {
    for (let column = 0; column < sizePx; column++) {
      const alpha = Math.round(255 * getBrightness(toSolarRadii(column), toSolarRadii(row)));
      const color = OUTER_COLOR.map(
        (outer, channel) => outer + (INNER_COLOR[channel]! - outer) * (alpha / 255) ** 1.3,
      );
      png.data.set([...color, alpha], (row * sizePx + column) * 4);
    }
  }
  return PNG.sync.write(png, { deflateStrategy: 0 });
}
