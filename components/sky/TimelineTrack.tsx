import { View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';

import { MIN_TOUCH_SIZE, RADII } from '../../constants/theme';
import { isSunUpAt, type VisibleCircumstances } from '../../services/eclipse';
import { getProgressAt, type Timeline } from '../../services/sky/timeline';
import { createThemedStyles, useColors } from '../ui/theme';
import { useElementSize } from '../ui/useElementSize';

export const THUMB_SIZE = 26;
const MIDDLE_Y = MIN_TOUCH_SIZE / 2;
const MARKER_HALF_HEIGHT = 8;

interface Props {
  circumstances: VisibleCircumstances;
  timeline: Timeline;
  timeMs: DerivedValue<number>;
  /** Draws the position as a handle instead of a dot. */
  isDraggable?: boolean;
}

/** C1 to C4 with a marker per milestone. Totality is gold, and time below the horizon is dotted. */
export function TimelineTrack({ circumstances, timeline, timeMs, isDraggable }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const [{ width }, handleLayout] = useElementSize();
  const trackLength = Math.max(0, width - THUMB_SIZE);
  const scale = isDraggable ? 1 : 0.62;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: getProgressAt(timeline, timeMs.get()) * trackLength }, { scale }],
  }));

  const { c2, c3, milestones } = circumstances;
  const markers = milestones.map(({ id, timeMs: markerMs }) => ({
    id,
    x: THUMB_SIZE / 2 + getProgressAt(timeline, markerMs) * trackLength,
    startsTotality: c2 !== null && c2 <= markerMs && markerMs < c3,
    startsDaylight: isSunUpAt(circumstances, markerMs),
  }));
  return (
    <View aria-hidden onLayout={handleLayout} style={styles.track}>
      <Svg width={width} height={MIN_TOUCH_SIZE}>
        {markers.slice(0, -1).map(({ id, x, startsTotality, startsDaylight }, index) => (
          <Line
            key={id}
            x1={x}
            x2={markers[index + 1]!.x}
            y1={MIDDLE_Y}
            y2={MIDDLE_Y}
            stroke={startsTotality ? colors.accent : colors.muted}
            strokeOpacity={startsTotality ? 1 : 0.35}
            strokeWidth={6}
            strokeDasharray={startsDaylight ? undefined : [2, 3]}
          />
        ))}
        {markers.map(({ id, x }) => (
          <Line
            key={id}
            x1={x}
            x2={x}
            y1={MIDDLE_Y - MARKER_HALF_HEIGHT}
            y2={MIDDLE_Y + MARKER_HALF_HEIGHT}
            stroke={colors.muted}
            strokeWidth={2}
            strokeLinecap="round"
          />
        ))}
      </Svg>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: MIN_TOUCH_SIZE },
  thumb: {
    position: 'absolute',
    top: MIDDLE_Y - THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.text,
  },
}));
