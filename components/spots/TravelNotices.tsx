import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';

import type { Observation } from '../../services/places/observation';
import { getTravelNotice } from '../../services/spots/travelNotices';
import { Notice } from '../ui/Notice';

/** Renders nothing for a place with no travel advisory or entry restriction. */
export function TravelNotices({ observation }: { observation: Observation }) {
  const { t } = useTranslation();
  const notice = getTravelNotice(observation.place);
  if (notice === null) return null;
  return (
    <Notice
      tone="warning"
      icon={ShieldAlert}
      title={t(`travel.notice.${notice}.title`)}
      body={t(`travel.notice.${notice}.body`)}
      testID="travel-notice"
    />
  );
}
