import { useRouter } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MapPin from 'lucide-react-native/icons/map-pin';

import { joinDetails } from '../../services/i18n/formatter';
import type { Observation } from '../../services/places/observation';
import { NotVisibleNotice } from '../eclipse/NotVisibleNotice';
import { useChoosePlaceAction } from '../eclipse/useChoosePlaceAction';
import { useSessionState } from '../eclipseDay/eclipseDayContext';
import { PositionNotice } from '../eclipseDay/PositionNotice';
import { useFormatter } from '../root/LocaleProvider';
import { Button } from '../ui/Button';
import { getLiveCaption } from './liveCaption';
import { SceneFrame, type SceneCaption } from './scene/SceneFrame';
import type { SceneLayout } from './scene/sceneLayout';
import { StillScene } from './scene/StillScene';
import { SkyPanel } from './SkyPanel';

export function NotVisibleView({
  layout,
  observation,
}: {
  layout: SceneLayout;
  observation: Observation;
}) {
  const { t, formatEventDate } = useFormatter();
  const router = useRouter();
  const choosePlaceAction = useChoosePlaceAction();
  const { live } = useSessionState();
  const isLive = live?.observation === observation;
  const caption: SceneCaption = isLive
    ? getLiveCaption(t, live)
    : {
        icon: EyeOff,
        color: 'muted',
        text: joinDetails(t('eclipse.status.none'), formatEventDate(observation.eventId, 'short')),
      };
  return (
    <>
      <SceneFrame layout={layout} caption={caption} label={t('eclipse.notVisible.title')}>
        <StillScene layout={layout} observation={observation} contact="c1" />
      </SceneFrame>
      <SkyPanel>
        <NotVisibleNotice circumstances={observation.circumstances} action={choosePlaceAction} />
        {isLive && <PositionNotice />}
        <Button
          icon={MapPin}
          label={t('sky.openSpots')}
          onPress={() => router.navigate('/spots')}
        />
      </SkyPanel>
    </>
  );
}
