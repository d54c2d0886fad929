import { useRouter } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';

export default function NotFoundRoute() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen testID="not-found-screen">
      <EmptyState
        icon={Unlink}
        title={t('common.notFound.title')}
        body={t('common.notFound.body')}
        action={{ label: t('common.goHome'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
