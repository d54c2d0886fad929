import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Observation } from '../../services/places/observation';
import { CircumstanceStats } from '../eclipse/CircumstanceStats';
import { EdgeNotice } from '../eclipse/EdgeNotice';
import { LowSunNotice } from '../eclipse/LowSunNotice';
import { NotVisibleNotice } from '../eclipse/NotVisibleNotice';
import { useIsSelected } from '../plans/useIsSelected';
import { NearestTotalityCard } from '../spots/NearestTotalityCard';
import { RatingCard } from '../spots/RatingCard';
import { TravelNotices } from '../spots/TravelNotices';
import { CloudStatCredit } from '../weather/CloudStatCredit';
import { useCloudStat } from '../weather/useCloudStat';

/** Whether the place is worth the trip: warnings first, then its figures and rating. */
export function SpotSummary({ observation }: { observation: Observation }) {
  const { t } = useTranslation();
  const router = useRouter();
  const cloudStat = useCloudStat(observation);
  const { circumstances } = observation;
  // Horizon Check aims at the Sun of the selected place only.
  const horizonAction = useIsSelected(observation)
    ? { label: t('horizon.title'), onPress: () => router.navigate('/horizon') }
    : undefined;
  return (
    <>
      <TravelNotices observation={observation} />
      <EdgeNotice observation={observation} />
      {circumstances.status === 'none' ? (
        <NotVisibleNotice circumstances={circumstances} />
      ) : (
        <CircumstanceStats circumstances={circumstances} extraStats={[cloudStat]} />
      )}
      <CloudStatCredit observation={observation} />
      <LowSunNotice circumstances={circumstances} action={horizonAction} />
      <NearestTotalityCard observation={observation} />
      <RatingCard observation={observation} />
    </>
  );
}
