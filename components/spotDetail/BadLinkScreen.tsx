import { useRouter } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';

import { EVENT_IDS } from '../../constants/eclipses';
import {
  MAX_ELEVATION_M,
  MAX_LATITUDE_DEG,
  MAX_LONGITUDE_DEG,
  MAX_SPOT_NAME_LENGTH,
  MIN_ELEVATION_M,
} from '../../constants/limits';
import type { SpotLinkError } from '../../services/links/parseSpotLink';
import { useFormatter } from '../root/LocaleProvider';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

const LIMITS: Partial<Record<SpotLinkError['param'], [min: number, max: number]>> = {
  lat: [-MAX_LATITUDE_DEG, MAX_LATITUDE_DEG],
  lon: [-MAX_LONGITUDE_DEG, MAX_LONGITUDE_DEG],
  elevation: [MIN_ELEVATION_M, MAX_ELEVATION_M],
  name: [1, MAX_SPOT_NAME_LENGTH],
};

export function BadLinkScreen({ error: { param, reason } }: { error: SpotLinkError }) {
  const { t, formatNumber, formatEventDate } = useFormatter();
  const router = useRouter();
  const [min, max] = (LIMITS[param] ?? []).map((limit) => formatNumber(limit));
  const cause = t(`spotLink.reason.${reason}`, {
    param: t(`spotLink.param.${param}`),
    min,
    max,
    dates: EVENT_IDS.map((eventId) => formatEventDate(eventId, 'long')).join(', '),
  });
  return (
    <Screen header={<ScreenHeader hasBackButton />} testID="bad-link-screen">
      <EmptyState
        icon={Unlink}
        title={t('spotLink.title')}
        body={`${cause} ${t('spotLink.advice')}`}
        action={{ label: t('common.goHome'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
