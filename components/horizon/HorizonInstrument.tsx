import InfinityIcon from 'lucide-react-native/icons/infinity';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import type { HorizonTarget } from '../../services/horizon/target';
import type { Observation } from '../../services/places/observation';
import { useFormatter } from '../root/LocaleProvider';
import { Badge } from '../ui/Badge';
import { Card, Divider } from '../ui/Card';
import { Column } from '../ui/Layout';
import { StatGrid } from '../ui/StatGrid';
import { Text } from '../ui/Text';
import { CompassDial } from './CompassDial';
import { CompassNotice } from './CompassNotice';
import { HorizonHeadline } from './HorizonHeadline';
import { SkyWindow } from './SkyWindow';
import { useCompass } from './useCompass';

export function HorizonInstrument({
  observation,
  target,
}: {
  observation: Observation;
  target: HorizonTarget;
}) {
  const { t, formatAzimuth, formatDegrees, formatTime } = useFormatter();
  const { azimuthDeg, altitudeDeg, milestone } = target;
  const compass = useCompass(observation.place, azimuthDeg);
  const turn = target.kind === 'overhead' ? null : compass.turn;
  const stats = [
    { value: formatAzimuth(azimuthDeg), label: t('eclipse.azimuth'), testID: 'horizon-azimuth' },
    { value: formatDegrees(altitudeDeg), label: t('eclipse.sunAltitude') },
    {
      value: formatTime(milestone.timeMs, observation.utcOffsetMin),
      label: t(`eclipse.milestone.${milestone.id}`),
    },
  ];
  return (
    <>
      <HorizonHeadline target={target} turn={turn} />
      <Card padding="none">
        <SkyWindow observation={observation} target={target} aim={compass.aim} />
        <Column gap="md" style={styles.ground}>
          <CompassDial
            target={target}
            headingDeg={compass.aim?.headingDeg}
            isAligned={turn === 'aligned'}
          />
          <Text variant="captionStrong" color="accent" isCentered>
            {t('horizon.caution')}
          </Text>
          <Divider />
          <StatGrid stats={stats} />
          <Text variant="footnote" color="muted">
            {t(compass.aim ? 'horizon.legend.live' : 'horizon.legend.static')}
          </Text>
        </Column>
        {compass.status === 'uncalibrated' && (
          <Column style={styles.badge}>
            <Badge
              variant="filled"
              icon={InfinityIcon}
              label={t('horizon.status.uncalibrated.badge')}
            />
          </Column>
        )}
      </Card>
      <CompassNotice compass={compass} />
    </>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: SPACING.xxl, left: SPACING.md, right: SPACING.md },
  ground: { padding: SPACING.lg },
});
