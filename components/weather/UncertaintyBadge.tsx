import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import type { ForecastConfidence } from '../../services/weather/confidence';
import { Badge } from '../ui/Badge';

export function UncertaintyBadge({ confidence }: { confidence: ForecastConfidence }) {
  const { t } = useTranslation();
  const { isLongRange, leadDays, agreement } = confidence;
  if (!isLongRange && agreement !== 'disagree') return null;
  const label = isLongRange
    ? t('forecast.uncertain.longRange', { count: leadDays })
    : t('forecast.uncertain.disagreement');
  return <Badge variant="outlined" icon={TriangleAlert} label={label} />;
}
