import Eclipse from 'lucide-react-native/icons/eclipse';
import Glasses from 'lucide-react-native/icons/glasses';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';

import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

const RULES = [
  { id: 'glasses', icon: Glasses },
  { id: 'totality', icon: Eclipse },
  { id: 'sky', icon: Sun },
] as const;

export function SafetySummary() {
  const { t } = useTranslation();
  return (
    <Card padding="list">
      {RULES.map(({ id, icon }) => (
        <ListRow
          key={id}
          leading={<IconTile icon={icon} />}
          title={t(`safety.summary.${id}.title`)}
          detail={t(`safety.summary.${id}.body`)}
        />
      ))}
    </Card>
  );
}
