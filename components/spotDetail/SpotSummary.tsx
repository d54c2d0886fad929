import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Observation } from '../../services/places/observation';
import { EdgeNotice } from '../eclipse/EdgeNotice';
import { LowSunNotice } from '../eclipse/LowSunNotice';
import { NotVisibleNotice } from '../eclipse/NotVisibleNotice';
import { ObservationStats } from '../eclipse/ObservationStats';
import { useIsSelected } from '../plans/useIsSelected';
import { NearestTotalityCard } from '../spots/NearestTotalityCard';
import { RatingCard } from '../spots/RatingCard';
import { TravelNotices } from '../spots/TravelNotices';

/** Whether the place is worth the trip: warnings first, then its figures and rating. */
export function SpotSummary({ observation }: { observation: Observation }) {
  const { t } = useTranslation();
  const router = useRouter();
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
        <ObservationStats observation={observation} />
      )}
      <LowSunNotice circumstances={circumstances} action={horizonAction} />
      <NearestTotalityCard observation={observation} />
      <RatingCard observation={observation} />
    </>
  );
}
