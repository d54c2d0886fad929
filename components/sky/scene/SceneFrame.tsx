import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import {
  MAX_COMPACT_FONT_SCALE,
  SKY_COLORS,
  SPACING,
  THEMES,
  type ColorRole,
} from '../../../constants/theme';
import { Icon, type IconComponent } from '../../ui/Icon';
import { Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { ThemeContext } from '../../ui/theme';
import { GROUND_HEIGHT, type SceneLayout } from './sceneLayout';

const HILL_HEIGHT = 16;
/** Decorative hills at the sides. The middle is flat, so that the Sun sets on the true horizon. */
const HILLS_PATH = 'M0 17V4Q4 0 8 4T15 8T22 13T30 16H72Q77 15 81 12T89 9T95 6T100 5V17Z';

export interface SceneCaption {
  icon: IconComponent;
  text: string;
  color: ColorRole;
}

interface Props {
  layout: SceneLayout;
  /** Says whether the picture is live. */
  caption: SceneCaption;
  /** The accessible name of the picture. */
  label: string;
  children: ReactNode;
}

/** Clips the sky layers and draws the ground, with its caption, in front of them. */
export function SceneFrame({ layout, caption, label, children }: Props) {
  return (
    <ThemeContext value="night">
      <View>
        <View
          accessible
          role="img"
          aria-label={label}
          style={[styles.sky, { height: layout.horizonY }]}
          testID="sky-scene"
        >
          {children}
          <View style={styles.hills}>
            <Svg
              width={layout.width}
              height={HILL_HEIGHT + 1}
              viewBox="0 0 100 17"
              preserveAspectRatio="none"
            >
              <Path d={HILLS_PATH} fill={THEMES.night.background} />
            </Svg>
          </View>
        </View>
        <Row gap="sm" justify="center" style={styles.ground} testID="sky-caption">
          <Icon icon={caption.icon} size={15} color={caption.color} />
          <Text
            variant="footnoteStrong"
            color={caption.color}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {caption.text}
          </Text>
        </Row>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  sky: { overflow: 'hidden', backgroundColor: SKY_COLORS.moon },
  hills: { position: 'absolute', bottom: -1 },
  ground: {
    // The overlap hides a seam at fractional pixel densities.
    marginTop: -1,
    minHeight: GROUND_HEIGHT,
    paddingHorizontal: SPACING.lg,
    backgroundColor: THEMES.night.background,
  },
});
