import Building2 from 'lucide-react-native/icons/building-2';
import Mountain from 'lucide-react-native/icons/mountain';
import TreePine from 'lucide-react-native/icons/tree-pine';

import { getClearDistanceM, type HorizonTarget } from '../../services/horizon/target';
import { useFormatter } from '../root/LocaleProvider';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

const EXAMPLE_OBSTACLES = [
  { kind: 'building', icon: Building2, heightM: 10 },
  { kind: 'tree', icon: TreePine, heightM: 20 },
  { kind: 'ridge', icon: Mountain, heightM: 200 },
] as const;

export function ObstacleGuide({ target }: { target: HorizonTarget }) {
  const { t, formatDirection, formatLength } = useFormatter();
  return (
    <Card title={t('horizon.obstacles.title')}>
      <Text color="muted">
        {t(`horizon.obstacles.${target.kind}`, { direction: formatDirection(target.azimuthDeg) })}
      </Text>
      {target.kind === 'raised' &&
        EXAMPLE_OBSTACLES.map(({ kind, icon, heightM }) => (
          <Row key={kind} gap="md" accessible testID={`obstacle-${kind}`}>
            <IconTile icon={icon} />
            <Column isFlexible>
              <Text>{t(`horizon.obstacles.${kind}`, { height: formatLength(heightM) })}</Text>
            </Column>
            <Text variant="figure">
              {formatLength(getClearDistanceM(heightM, target.altitudeDeg))}
            </Text>
          </Row>
        ))}
    </Card>
  );
}
