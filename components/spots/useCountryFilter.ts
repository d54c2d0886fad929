import { useState } from 'react';

import type { Observation } from '../../services/places/observation';

/** The chosen country, or null while it has no spot, as after a change of event or a deletion. */
export function useCountryFilter(
  observations: Observation[],
): [string | null, (countryCode: string | null) => void] {
  const [countryCode, setCountryCode] = useState<string | null>(null);
  const hasSpots = observations.some(({ place }) => place.countryCode === countryCode);
  return [hasSpots ? countryCode : null, setCountryCode];
}
