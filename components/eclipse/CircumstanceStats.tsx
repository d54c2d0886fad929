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
  const { t, formatDuration, formatSunAltitude, formatAzimuth } = useFormatter();
  const { durationS, isSunUpAtMax, sunAzMaxDeg } = circumstances;
  const stats = [
    {
      value: durationS === null ? NO_VALUE : formatDuration(durationS),
      label: t('eclipse.totality'),
      testID: 'stat-duration',
    },
    {
      value: formatSunAltitude(circumstances),
      label: t(isSunUpAtMax ? 'eclipse.sunAltitude' : 'eclipse.belowHorizon'),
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
