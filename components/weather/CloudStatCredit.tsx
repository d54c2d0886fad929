import type { Observation } from '../../services/places/observation';
import { useDeferredOutlook } from './useCloudStat';
import { WeatherBasisNote } from './WeatherBasisNote';

/** The age and credit of the figure from `useCloudStat`, when that figure is a forecast. */
export function CloudStatCredit({ observation }: { observation: Observation }) {
  const outlook = useDeferredOutlook(observation);
  if (outlook?.basis !== 'forecast') return null;
  return <WeatherBasisNote eventId={observation.eventId} outlooks={[outlook]} />;
}
