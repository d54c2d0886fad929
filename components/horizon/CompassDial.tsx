import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import type { HorizonTarget } from '../../services/horizon/target';
import { useFormatter } from '../root/LocaleProvider';
import { useColors } from '../ui/theme';
import { CompassRose, DIAL_VIEW_BOX } from './CompassRose';

const SIZE = 208;

interface BearingLayerProps {
  bearingDeg: number;
  headingDeg: DerivedValue<number> | undefined;
  children: ReactNode;
  testID?: string;
}

/** Turns its content so that the content's top points to `bearingDeg`. */
function BearingLayer({ bearingDeg, headingDeg, ...props }: BearingLayerProps) {
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${bearingDeg - (headingDeg?.get() ?? 0)}deg` }],
  }));
  return <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]} {...props} />;
}

function DialOverlay({ children }: { children: ReactNode }) {
  return (
    <Svg width={SIZE} height={SIZE} viewBox={DIAL_VIEW_BOX} style={StyleSheet.absoluteFill}>
      {children}
    </Svg>
  );
}

interface Props {
  target: HorizonTarget;
  /** Without a heading, north is up. */
  headingDeg: DerivedValue<number> | undefined;
  isAligned: boolean;
}

export function CompassDial({ target, headingDeg, isAligned }: Props) {
  const colors = useColors();
  const { t, formatAzimuth } = useFormatter();
  const isOverhead = target.kind === 'overhead';
  const arrowColor = isAligned ? colors.positive : colors.accent;
  return (
    <View
      accessible
      role="img"
      aria-label={t('horizon.dialDrawing', { azimuth: formatAzimuth(target.azimuthDeg) })}
      style={styles.dial}
    >
      <BearingLayer bearingDeg={0} headingDeg={headingDeg}>
        <CompassRose />
      </BearingLayer>
      <DialOverlay>
        <Circle r={58} fill={isAligned ? colors.positiveTint : colors.card} stroke={colors.line} />
        {isAligned && <Circle r={98.5} fill="none" stroke={colors.positive} strokeWidth={2} />}
        {headingDeg && (
          <Path d="M-6 -100H6L0 -86Z" fill={isAligned ? colors.positive : colors.text} />
        )}
        {isOverhead && (
          <>
            <Circle r={42} fill={colors.accentFill} opacity={0.12} />
            <Circle r={28} fill={colors.accentFill} opacity={0.24} />
            <Circle r={14} fill={colors.accentFill} stroke={colors.accent} />
          </>
        )}
      </DialOverlay>
      {!isOverhead && (
        <BearingLayer bearingDeg={target.azimuthDeg} headingDeg={headingDeg} testID="compass-arrow">
          <DialOverlay>
            <Path d="M0 -50L-24 36L0 22Z" fill={arrowColor} />
            <Path d="M0 -50L24 36L0 22Z" fill={arrowColor} opacity={0.68} />
            <Circle cy={-91} r={7} fill={arrowColor} stroke={colors.background} strokeWidth={2} />
          </DialOverlay>
        </BearingLayer>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { width: SIZE, height: SIZE, alignSelf: 'center' },
});
