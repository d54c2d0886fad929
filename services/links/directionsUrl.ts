import { Platform } from 'react-native';

import type { Coordinates } from '../geo/sphere';
import { formatCoordinate } from './spotLink';

/** iOS has no handler for `geo:`, which on Android opens the user's preferred maps app. */
export function createDirectionsUrl({ lat, lon }: Coordinates): string {
  const point = `${formatCoordinate(lat)},${formatCoordinate(lon)}`;
  return Platform.select({
    ios: `https://maps.apple.com/?daddr=${point}`,
    default: `geo:${point}?q=${point}`,
  });
}
