import { useId, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { HORIZON_COLORS } from '../../constants/horizonColors';
import { createSkyProjection } from '../../services/horizon/skyWindow';
import type { HorizonTarget } from '../../services/horizon/target';
import type { Observation } from '../../services/places/observation';
import { useFormatter } from '../root/LocaleProvider';
import { useThemeName } from '../ui/theme';
import { useElementSize } from '../ui/useElementSize';
import { AltitudeGauge } from './AltitudeGauge';
import { BearingTape } from './BearingTape';
import { EclipseSequence } from './EclipseSequence';
import { LevelLine } from './LevelLine';
import type { AnimatedAim } from './useCompass';

const HEIGHT = 224;

function SkyGradient() {
  const gradientId = useId();
  const { zenith, midSky, lowSky } = HORIZON_COLORS[useThemeName()];
  return (
    <Svg width="100%" height={HEIGHT}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={zenith} />
          <Stop offset={0.7} stopColor={midSky} />
          <Stop offset={1} stopColor={lowSky} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height={HEIGHT} fill={`url(#${gradientId})`} />
    </Svg>
  );
}

interface Props {
  observation: Observation;
  target: HorizonTarget;
  aim: AnimatedAim | null;
}

function SkyContent({ observation, target, aim, width }: Props & { width: number }) {
  const projection = useMemo(
    () => createSkyProjection(observation, target, width, HEIGHT),
    [observation, target, width],
  );
  const headingDeg = target.kind === 'overhead' ? undefined : aim?.headingDeg;
  const { azimuthDeg } = target;
  const panStyle = useAnimatedStyle(() => {
    const offsetTurns = headingDeg ? (azimuthDeg - headingDeg.get()) / 360 : 0;
    const offsetDeg = (offsetTurns - Math.round(offsetTurns)) * 360;
    return { transform: [{ translateX: offsetDeg * projection.azimuthScale }] };
  });
  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, panStyle]}>
        <BearingTape azimuthDeg={azimuthDeg} projection={projection} />
        <EclipseSequence observation={observation} target={target} projection={projection} />
      </Animated.View>
      {aim && <LevelLine aim={aim} projection={projection} />}
      <AltitudeGauge projection={projection} altitudeDeg={target.altitudeDeg} />
    </>
  );
}

/** The sky ahead of the device, or the sky around `target` when there is no `aim`. */
export function SkyWindow(props: Props) {
  const { t, formatDegrees } = useFormatter();
  const [{ width }, handleLayout] = useElementSize();
  return (
    <View
      accessible
      role="img"
      aria-label={t('horizon.skyDrawing', { altitude: formatDegrees(props.target.altitudeDeg) })}
      onLayout={handleLayout}
    >
      <SkyGradient />
      {width > 0 && <SkyContent {...props} width={width} />}
    </View>
  );
}
