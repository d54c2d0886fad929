import { useRouter } from 'expo-router';
import Glasses from 'lucide-react-native/icons/glasses';
import Info from 'lucide-react-native/icons/info';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useTranslation } from 'react-i18next';

import { PreferencesCard } from '../../components/more/PreferencesCard';
import { useSelection } from '../../components/plans/useSelection';
import { RemindersRow } from '../../components/reminders/RemindersRow';
import { Card, Divider } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';

export default function MoreRoute() {
  const { t } = useTranslation();
  const router = useRouter();
  const observation = useSelection();
  return (
    <Screen header={<ScreenHeader title={t('common.tabs.more')} />} testID="more-screen">
      <Card padding="list">
        <RemindersRow observation={observation} />
        <Divider />
        <ListRow
          leading={<IconTile icon={LayoutGrid} />}
          title={t('more.widget')}
          detail={t('more.widgetHint')}
          onPress={() => router.navigate('/widget')}
        />
        <Divider />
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
      <PreferencesCard />
    </Screen>
  );
}
