import { useRouter } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';

import type { Observation } from '../../services/places/observation';
import { RemindersRow } from '../reminders/RemindersRow';
import { useFormatter } from '../root/LocaleProvider';
import { Card, Divider } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function SkyLinks({ observation }: { observation: Observation }) {
  return (
    <Card padding="list">
      <HorizonRow observation={observation} />
      <Divider />
      <RemindersRow observation={observation} />
    </Card>
  );
}
