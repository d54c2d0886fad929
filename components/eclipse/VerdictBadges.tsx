import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Circumstances } from '../../services/eclipse';
import { useFormatter } from '../root/LocaleProvider';
import { Badge } from '../ui/Badge';
import { Row } from '../ui/Layout';

const BADGE_VARIANTS = { total: 'filled', partial: 'outlined', none: 'neutral' } as const;

export function VerdictBadges({ circumstances }: { circumstances: Circumstances }) {
  const { t, formatVerdict } = useFormatter();
  return (
    <Row isWrapping gap="sm">
      <Badge
        variant={BADGE_VARIANTS[circumstances.status]}
        label={formatVerdict(circumstances)}
        testID="verdict"
      />
      {circumstances.isAtEdge && (
        <Badge variant="danger" icon={TriangleAlert} label={t('eclipse.atEdge')} />
      )}
    </Row>
  );
}
