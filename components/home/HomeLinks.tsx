import { useRouter } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';

import type { Observation } from '../../services/places/observation';
import { RemindersRow } from '../reminders/RemindersRow';
import { useOpenSpot } from '../spotDetail/useOpenSpot';
import { Card, Divider } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function HomeLinks({ observation }: { observation: Observation }) {
  const { t } = useTranslation();
  const router = useRouter();
  const openSpot = useOpenSpot();
  return (
    <Card padding="list">
      <ListRow
        leading={<IconTile icon={Star} />}
        title={t('home.details')}
        detail={t('home.detailsHint')}
        onPress={() => openSpot(observation.eventId, observation.place)}
      />
      <Divider />
      <RemindersRow observation={observation} />
      <Divider />
      <ListRow
        leading={<IconTile icon={Compass} />}
        title={t('home.findSun')}
        detail={t('home.findSunHint')}
        onPress={() => router.navigate('/horizon')}
      />
    </Card>
  );
}
