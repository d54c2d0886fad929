import { StyleSheet, View } from 'react-native';

import { RADII, SKY_COLORS } from '../../constants/theme';
import type { Observation } from '../../services/places/observation';
import { formatHorizonLabel } from '../../services/skyline/horizonLabel';
import { getSkyline } from '../../services/skyline/skyline';
import { useFormatter } from '../root/LocaleProvider';
import { Card } from '../ui/Card';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { useElementSize } from '../ui/useElementSize';
import { SkylineDrawing } from './SkylineDrawing';

const LABEL_COLORS = { above: 'text', marginal: 'accent', hidden: 'danger' } as const;

/** The Sun's track over the skyline, with the Horizon Label. Renders nothing where not visible. */
export function SkylineCard({ observation }: { observation: Observation }) {
  const formatter = useFormatter();
  const { t, formatDegrees, formatDirection } = formatter;
  const [size, handleLayout] = useElementSize();
  const { status, sunAltMaxDeg, sunAzMaxDeg } = observation.circumstances;
  if (status === 'none') return null;

  const skyline = getSkyline(observation);
  return (
    <Card title={t('skyline.title')} testID="skyline-card">
      <View
        accessible
        role="img"
        aria-label={t('skyline.drawing', {
          altitude: formatDegrees(sunAltMaxDeg),
          direction: formatDirection(sunAzMaxDeg),
        })}
        onLayout={handleLayout}
        style={styles.frame}
      >
        {size.width > 0 && <SkylineDrawing observation={observation} {...size} />}
      </View>
      <Column gap="xs">
        {skyline && (
          <Text variant="bodyStrong" color={LABEL_COLORS[skyline.verdict]}>
            {formatHorizonLabel(formatter, observation)}
          </Text>
        )}
        <Text variant="caption" color="muted">
          {t(skyline ? 'skyline.caveat' : 'skyline.noData')}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 220,
    overflow: 'hidden',
    borderRadius: RADII.control,
    backgroundColor: SKY_COLORS.twilight,
  },
});
