import Sunset from 'lucide-react-native/icons/sunset';

import { AT_HORIZON_ALTITUDE_DEG, LOW_SUN_ALTITUDE_DEG } from '../../constants/eclipses';
import type { Circumstances } from '../../services/eclipse';
import { useFormatter } from '../root/LocaleProvider';
import type { ButtonAction } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Renders nothing unless the eclipse is visible with a low Sun. */
export function LowSunNotice({
  circumstances,
  action,
}: {
  circumstances: Circumstances;
  action?: ButtonAction;
}) {
  const { t, formatDegrees, formatDirection } = useFormatter();
  const { status, sunAltMaxDeg, sunAzMaxDeg } = circumstances;
  if (status === 'none' || sunAltMaxDeg >= LOW_SUN_ALTITUDE_DEG) return null;

  const body = t(
    sunAltMaxDeg < AT_HORIZON_ALTITUDE_DEG ? 'eclipse.lowSun.atHorizon' : 'eclipse.lowSun.body',
    {
      altitude: formatDegrees(sunAltMaxDeg),
      direction: formatDirection(sunAzMaxDeg),
    },
  );
  return (
    <Notice
      tone="warning"
      icon={Sunset}
      title={t('eclipse.lowSun.title')}
      body={body}
      action={action}
    />
  );
}
