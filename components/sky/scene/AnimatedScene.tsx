import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';

import { SCENE_COLORS } from '../../../constants/skyScene';
import { SKY_COLORS } from '../../../constants/theme';
import { interpolateLinear } from '../../../services/math/interpolate';
import { getSkyFrame, type SkyFrame } from '../../../services/sky/frame';
import type { SkySamples } from '../../../services/sky/samples';
import { Corona } from '../../eclipse/Corona';
import { HorizonBand } from './Atmosphere';
import type { SceneLayout } from './sceneLayout';
import { Diamond, FlatDisk, RadialShape, Sliver } from './SunShapes';

/**
 * Sun heights in solar radii. The drawing is to scale below TRUE_SCALE_HEIGHT and stationary above
 * RESTING_HEIGHT.
 */
const HIDDEN_HEIGHT = -4;
const TRUE_SCALE_HEIGHT = 1.3;
const RESTING_HEIGHT = 30;

type Frame = DerivedValue<SkyFrame>;

interface FadeProps {
  frame: Frame;
  level: keyof SkyFrame['light'];
  children: ReactNode;
  testID?: string;
}

function Fade({ frame, level, ...props }: FadeProps) {
  const style = useAnimatedStyle(() => ({ opacity: frame.get().light[level] }));
  return <Animated.View style={[StyleSheet.absoluteFill, style]} {...props} />;
}

function Moon({ frame, sunRadius }: { frame: Frame; sunRadius: number }) {
  const style = useAnimatedStyle(() => {
    const { moonX, moonY, moonRadius } = frame.get();
    return {
      transform: [
        { translateX: moonX * sunRadius },
        { translateY: moonY * sunRadius },
        { scale: moonRadius },
      ],
    };
  });
  return (
    <Animated.View style={[styles.origin, style]} testID="sky-moon">
      <FlatDisk sunRadius={sunRadius} color={SKY_COLORS.moon} />
      <Fade frame={frame} level="daylight">
        <FlatDisk sunRadius={sunRadius} color={SCENE_COLORS.dayMoon} />
      </Fade>
    </Animated.View>
  );
}

function LimbGlare({ frame, sunRadius }: { frame: Frame; sunRadius: number }) {
  const rotation = useAnimatedStyle(() => ({
    transform: [{ rotate: `${frame.get().crescentAngleRad}rad` }],
  }));
  const diamondPlacement = useAnimatedStyle(() => ({
    transform: [{ translateX: sunRadius }, { scale: 0.3 + 0.7 * frame.get().light.diamond }],
  }));
  return (
    <Animated.View style={[styles.origin, rotation]}>
      <Fade frame={frame} level="sliver" testID="sky-sliver">
        <Sliver sunRadius={sunRadius} />
      </Fade>
      <Animated.View style={[styles.origin, diamondPlacement]}>
        <Fade frame={frame} level="diamond" testID="sky-diamond">
          <Diamond sunRadius={sunRadius} />
        </Fade>
      </Animated.View>
    </Animated.View>
  );
}

interface Props {
  layout: SceneLayout;
  samples: SkySamples;
  timeMs: DerivedValue<number>;
}

/** The sky at `timeMs`. Only transforms and opacities change, on the UI thread. */
export const AnimatedScene = memo(function AnimatedScene({ layout, samples, timeMs }: Props) {
  const { width, horizonY, sunY, sunRadius } = layout;
  const frame = useDerivedValue(() => getSkyFrame(samples, timeMs.get()));
  const sunPlacement = useAnimatedStyle(() => {
    const drawnHeight = interpolateLinear(
      frame.get().sunHeight,
      [HIDDEN_HEIGHT, TRUE_SCALE_HEIGHT, RESTING_HEIGHT],
      [HIDDEN_HEIGHT * sunRadius, TRUE_SCALE_HEIGHT * sunRadius, horizonY - sunY],
    );
    return { transform: [{ translateX: width / 2 }, { translateY: horizonY - drawnHeight }] };
  });

  return (
    <>
      <HorizonBand kind="twilight" layout={layout} />
      <Fade frame={frame} level="daylight">
        <View style={styles.daySky} />
      </Fade>
      <Fade frame={frame} level="horizonGlow">
        <HorizonBand kind="glow" layout={layout} />
      </Fade>
      <Animated.View style={[styles.origin, sunPlacement]}>
        <Fade frame={frame} level="corona" testID="sky-corona">
          <Corona sunRadius={sunRadius} />
        </Fade>
        <Fade frame={frame} level="sunGlow">
          <RadialShape kind="glow" sunRadius={sunRadius} />
        </Fade>
        <Fade frame={frame} level="sun" testID="sky-sun">
          <RadialShape kind="sun" sunRadius={sunRadius} />
          <Fade frame={frame} level="redness">
            <RadialShape kind="lowSun" sunRadius={sunRadius} />
          </Fade>
        </Fade>
        <Moon frame={frame} sunRadius={sunRadius} />
        <LimbGlare frame={frame} sunRadius={sunRadius} />
      </Animated.View>
      <Fade frame={frame} level="haze">
        <HorizonBand kind="haze" layout={layout} />
      </Fade>
    </>
  );
});

const styles = StyleSheet.create({
  origin: { position: 'absolute', left: 0, top: 0 },
  daySky: { flex: 1, backgroundColor: SCENE_COLORS.daySky },
});
