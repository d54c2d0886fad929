import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Mountain from 'lucide-react-native/icons/mountain';
import Wind from 'lucide-react-native/icons/wind';
import { useTranslation } from 'react-i18next';

import { CREDITS } from '../../constants/credits';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

const LIMITS = [
  { name: 'resolution', icon: Grid3x3 },
  { name: 'mountains', icon: Mountain },
  { name: 'dust', icon: Wind },
] as const;

export function HistoryLimitsCard() {
  const { t } = useTranslation();
  return (
    <Card title={t('cloudHistory.limits.title')}>
      {LIMITS.map(({ name, icon }) => (
        <Row key={name} gap="md" align="flex-start">
          <Icon icon={icon} size={18} color="muted" />
          <Text variant="caption">{t(`cloudHistory.limits.${name}`)}</Text>
        </Row>
      ))}
      <Text variant="footnote" color="muted">
        {CREDITS.find(({ subject }) => subject === 'cloud')?.text}
      </Text>
    </Card>
  );
}
