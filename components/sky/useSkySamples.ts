import { useMemo } from 'react';

import { buildSkySamples, type SkySamples } from '../../services/sky/samples';
import type { VisibleObservation } from './viewProps';

export function useSkySamples({ place, circumstances }: VisibleObservation): SkySamples {
  return useMemo(() => buildSkySamples(place, circumstances), [place, circumstances]);
}
