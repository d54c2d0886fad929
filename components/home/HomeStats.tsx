import type { Observation } from '../../services/places/observation';
import { CircumstanceStats } from '../eclipse/CircumstanceStats';
import { CloudStatCredit } from '../weather/CloudStatCredit';
import { useCloudStat } from '../weather/useCloudStat';

export function HomeStats({ observation }: { observation: Observation }) {
  const cloudStat = useCloudStat(observation);
  return (
    <>
      <CircumstanceStats circumstances={observation.circumstances} extraStats={[cloudStat]} />
      <CloudStatCredit observation={observation} />
    </>
  );
}
