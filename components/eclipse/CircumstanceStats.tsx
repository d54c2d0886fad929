import type { Circumstances } from '../../services/eclipse';
import { NO_VALUE } from '../../services/i18n/formatter';
import { useFormatter } from '../root/LocaleProvider';
import { Card } from '../ui/Card';
import { StatGrid, type Stat } from '../ui/StatGrid';

interface Props {
  circumstances: Circumstances;
  extraStats?: Stat[];
}

export function CircumstanceStats({ circumstances, extraStats = [] }: Props) {
  const { t, formatDuration, formatDegrees, formatAzimuth } = useFormatter();
  const { durationS, sunAltMaxDeg, sunAzMaxDeg } = circumstances;
  const stats = [
    {
      value: durationS === null ? NO_VALUE : formatDuration(durationS),
      label: t('eclipse.totality'),
      testID: 'stat-duration',
    },
    {
      value: formatDegrees(sunAltMaxDeg),
      label: t(sunAltMaxDeg < 0 ? 'eclipse.belowHorizon' : 'eclipse.sunAltitude'),
      testID: 'stat-altitude',
    },
    { value: formatAzimuth(sunAzMaxDeg), label: t('eclipse.azimuth'), testID: 'stat-azimuth' },
  ];
  return (
    <Card>
      <StatGrid stats={[...stats, ...extraStats]} />
    </Card>
  );
}
