import { useRouter } from 'expo-router';
import Glasses from 'lucide-react-native/icons/glasses';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import { PreferencesCard } from '../../components/more/PreferencesCard';
import { Card, Divider } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';

export default function MoreRoute() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen header={<ScreenHeader title={t('common.tabs.more')} />} testID="more-screen">
      <PreferencesCard />
      <Card padding="list">
        <ListRow
          leading={<IconTile icon={Glasses} />}
          title={t('safety.title')}
          detail={t('more.safetyHint')}
          onPress={() => router.navigate('/safety')}
        />
        <Divider />
        <ListRow
          leading={<IconTile icon={Info} />}
          title={t('about.title')}
          detail={t('more.aboutHint')}
          onPress={() => router.navigate('/about')}
        />
      </Card>
    </Screen>
  );
}
