import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { ButtonAction } from '../ui/Button';

export function useChoosePlaceAction(): ButtonAction {
  const { t } = useTranslation();
  const router = useRouter();
  return { label: t('eclipse.notVisible.action'), onPress: () => router.navigate('/search') };
}
