import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        title={t('common.crash.title')}
        body={t('common.crash.body')}
        action={{ label: t('common.retry'), onPress: () => void retry() }}
      />
    </Screen>
  );
}
