import type { TFunction } from 'i18next';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';

import type { LiveState } from '../../services/eclipseDay/liveState';
import type { SceneCaption } from './scene/SceneFrame';

/** Says whether Live follows the device's position or the selected place. */
export function getLiveCaption(t: TFunction, { fixStatus }: LiveState): SceneCaption {
  return fixStatus === 'trusted'
    ? { icon: LocateFixed, color: 'positive', text: t('sky.caption.following') }
    : { icon: LocateOff, color: 'accent', text: t('sky.caption.unconfirmed') };
}
