import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import { PIN_SIZE } from '../../constants/map';
import type { Point } from '../../database/bundled/mapGeometry';
import type { Coordinates } from '../../services/geo/sphere';
import { getScale, toScreenPoint, type Camera, type ViewSize } from '../../services/map/camera';
import { projectCoordinates } from '../../services/map/projection';
import { useMapColors } from './useMapColors';

const TOUCH_SIZE = 56;
const PIN_PATH = 'M14 37C10 28 1.5 22.5 1.5 13.5a12.5 12.5 0 0 1 25 0C26.5 22.5 18 28 14 37z';

interface Props {
  pin: Coordinates;
  size: ViewSize;
  liveCamera: SharedValue<Camera>;
  onDrag: (worldPoint: Point) => void;
  onDrop: (worldPoint: Point) => void;
}

export function DraggablePin({ pin, size: { width, height }, liveCamera, onDrag, onDrop }: Props) {
  const colors = useMapColors();
  const worldPoint = useSharedValue(projectCoordinates(pin));
  useEffect(() => worldPoint.set(projectCoordinates(pin)), [pin, worldPoint]);

  const drag = usePanGesture({
    minDistance: 1,
    onUpdate: ({ changeX, changeY }) => {
      const scale = getScale(liveCamera.get().zoom);
      const point = worldPoint.get();
      worldPoint.set([point[0] + changeX / scale, point[1] + changeY / scale]);
      scheduleOnRN(onDrag, worldPoint.get());
    },
    onDeactivate: () => scheduleOnRN(onDrop, worldPoint.get()),
  });

  const animatedStyle = useAnimatedStyle(() => {
    const point = toScreenPoint({ camera: liveCamera.get(), width, height }, worldPoint.get());
    return { transform: [{ translateX: point[0] }, { translateY: point[1] }] };
  });

  return (
    <Animated.View style={[styles.anchor, animatedStyle]}>
      <GestureDetector gesture={drag}>
        <View collapsable={false} style={styles.touchTarget} testID="map-pin">
          <Svg {...PIN_SIZE}>
            <Path d={PIN_PATH} fill={colors.pin} stroke={colors.markerOutline} strokeWidth={1.5} />
            <Circle cx={14} cy={13.5} r={4.5} fill={colors.markerOutline} />
          </Svg>
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', left: -TOUCH_SIZE / 2, top: -PIN_SIZE.height },
  touchTarget: { width: TOUCH_SIZE, height: TOUCH_SIZE, alignItems: 'center' },
});
