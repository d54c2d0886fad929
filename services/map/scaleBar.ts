import { getScale, type Camera } from './camera';
import { getKmPerWorldUnit } from './projection';

/** The longest round distance that fits in `maxWidth` points, east to west at the view's centre. */
export function getScaleBar({ x, y, zoom }: Camera, maxWidth: number) {
  const kmPerPoint = getKmPerWorldUnit([x, y]) / getScale(zoom);
  const maxKm = maxWidth * kmPerPoint;
  const powerOfTen = 10 ** Math.floor(Math.log10(maxKm));
  const distanceKm = powerOfTen * ([5, 2].find((factor) => factor * powerOfTen <= maxKm) ?? 1);
  return { distanceKm, width: distanceKm / kmPerPoint };
}
