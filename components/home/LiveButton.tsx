import { useRouter } from 'expo-router';
import Eclipse from 'lucide-react-native/icons/eclipse';
import { useTranslation } from 'react-i18next';

import { getFinalDayStartMs, type Circumstances } from '../../services/eclipse';
import { useClockValue } from '../root/useClockValue';
import { Button } from '../ui/Button';

/** Leads to Sky from 24 hours before first contact. */
export function LiveButton({ circumstances }: { circumstances: Circumstances }) {
  const { t } = useTranslation();
  const router = useRouter();
  const isFinalDay = useClockValue(
    (nowMs) => circumstances.status !== 'none' && nowMs >= getFinalDayStartMs(circumstances),
  );
  if (!isFinalDay) return null;
  return (
    <Button icon={Eclipse} label={t('home.followLive')} onPress={() => router.navigate('/sky')} />
  );
}
