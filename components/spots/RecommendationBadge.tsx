import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';

import type { Recommendation } from '../../services/spots/rule';
import { Badge } from '../ui/Badge';

/** Renders nothing when `badge` is null. */
export function RecommendationBadge({ badge }: { badge: Recommendation | null }) {
  const { t } = useTranslation();
  if (badge === null) return null;
  return (
    <Badge
      label={t(`rating.badge.${badge}`)}
      variant={badge === 'best' ? 'filled' : 'outlined'}
      icon={badge === 'best' ? Star : undefined}
      testID="recommendation-badge"
    />
  );
}
