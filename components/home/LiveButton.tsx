import { useRouter } from 'expo-router';
import Eclipse from 'lucide-react-native/icons/eclipse';
import { useTranslation } from 'react-i18next';

import { hasFinalDayStarted, type Circumstances } from '../../services/eclipse';
import { useCountdownTarget } from '../eclipse/useCountdown';
import { useClockValue } from '../root/useClockValue';
import { Button } from '../ui/Button';

/** Leads to Sky from 24 hours before first contact until the eclipse has passed. */
export function LiveButton({ circumstances }: { circumstances: Circumstances }) {
  const { t } = useTranslation();
  const router = useRouter();
  const isFinalDay = useClockValue((nowMs) => hasFinalDayStarted(circumstances, nowMs));
  const hasPassed = useCountdownTarget(circumstances) === 'passed';
  if (!isFinalDay || hasPassed) return null;
  return (
    <Button icon={Eclipse} label={t('home.followLive')} onPress={() => router.navigate('/sky')} />
  );
}
