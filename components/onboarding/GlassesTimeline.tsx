import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { RADII, SKY_COLORS, SPACING } from '../../constants/theme';
import { getVisibleSunPath } from '../../services/eclipse/crescent';
import { Corona } from '../eclipse/Corona';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { useColors } from '../ui/theme';

const PARTIAL_SUN_RADIUS = 16;
const TOTAL_SUN_RADIUS = 26;
/** In solar radii, as are the Moon's offsets. */
const MOON_RADIUS = 1.04;
const PHASES = [
  { id: 'ingress', isTotal: false, moonOffsets: [1.2, 0.35] },
  { id: 'totality', isTotal: true, moonOffsets: [0] },
  { id: 'egress', isTotal: false, moonOffsets: [-0.35, -1.2] },
];

function EclipsedSun({ moonOffset, isTotal }: { moonOffset: number; isTotal: boolean }) {
  const radius = isTotal ? TOTAL_SUN_RADIUS : PARTIAL_SUN_RADIUS;
  const path = getVisibleSunPath({ moonX: moonOffset, moonY: 0, moonRadius: MOON_RADIUS });
  return (
    <View>
      {isTotal && <Corona sunRadius={radius} />}
      <View>
        <Svg width={2 * radius} height={2 * radius} viewBox="-1 -1 2 2">
          {isTotal ? (
            <Circle r={1} fill={SKY_COLORS.moon} />
          ) : (
            <Path d={path} fill={SKY_COLORS.sun} />
          )}
        </Svg>
      </View>
    </View>
  );
}

/** Illustrates the safety summary, which says the same in words for screen readers. */
export function GlassesTimeline() {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Row aria-hidden gap="xs" align="flex-start">
      {PHASES.map(({ id, isTotal, moonOffsets }) => (
        <Column key={id} gap="sm" isFlexible>
          <Row justify="space-evenly" style={styles.suns}>
            {moonOffsets.map((moonOffset) => (
              <EclipsedSun key={moonOffset} moonOffset={moonOffset} isTotal={isTotal} />
            ))}
          </Row>
          <View style={[styles.bar, { backgroundColor: isTotal ? colors.accent : colors.muted }]} />
          <Column>
            <Text variant="captionStrong" color={isTotal ? 'accent' : 'text'} isCentered>
              {t(isTotal ? 'glasses.off' : 'glasses.on')}
            </Text>
            <Text variant="footnote" color="muted" isCentered>
              {t(isTotal ? 'eclipse.totality' : 'eclipse.status.partial')}
            </Text>
          </Column>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  suns: { height: 2 * (TOTAL_SUN_RADIUS + SPACING.xl) },
  bar: { height: 2, borderRadius: RADII.pill },
});
