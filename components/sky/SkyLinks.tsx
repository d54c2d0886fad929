import { useRouter } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import { useTranslation } from 'react-i18next';

import type { Observation } from '../../services/places/observation';
import { RemindersRow } from '../reminders/RemindersRow';
import { Card, Divider } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function SkyLinks({ observation }: { observation: Observation }) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Card padding="list">
      <ListRow
        leading={<IconTile icon={Compass} />}
        title={t('horizon.title')}
        detail={t('sky.horizonHint')}
        onPress={() => router.navigate('/horizon')}
      />
      <Divider />
      <RemindersRow observation={observation} />
    </Card>
  );
}
