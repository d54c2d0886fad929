/**
 * Two nested transforms place a drawing: a static one into a fixed reference frame, and an animated
 * one from that frame to the live camera. React commits the static one together with the drawing,
 * and a redraw never touches the animated one, so the two threads cannot disagree for a frame.
 */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { MAX_ZOOM, MIN_ZOOM } from '../../constants/map';
import { getScale, type Camera, type Viewport } from '../../services/map/camera';
import { useMapColors } from './useMapColors';

/** Halfway between the zoom limits, which keeps both scale factors well inside float precision. */
const REFERENCE_CAMERA: Camera = { x: 0.5, y: 0.5, zoom: (MIN_ZOOM + MAX_ZOOM) / 2 };

/** Makes a view that was drawn for `from` appear as seen by `to`. */
function getTransform(from: Camera, to: Camera) {
  'worklet';
  const scale = getScale(to.zoom);
  return [
    { translateX: (from.x - to.x) * scale },
    { translateY: (from.y - to.y) * scale },
    { scale: 2 ** (to.zoom - from.zoom) },
  ];
}

export function MapLayer({ viewport, children }: { viewport: Viewport; children: ReactNode }) {
  const { camera, width, height } = viewport;
  const transform = getTransform(camera, REFERENCE_CAMERA);
  return (
    <View style={[styles.layer, { width, height, transform, backgroundColor: useMapColors().sea }]}>
      <Svg width={width} height={height}>
        {children}
      </Svg>
    </View>
  );
}

export function MapLayerStack({
  liveCamera,
  children,
}: {
  liveCamera: SharedValue<Camera>;
  children: ReactNode;
}) {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: getTransform(REFERENCE_CAMERA, liveCamera.get()),
  }));
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.stack, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stack: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  layer: { position: 'absolute' },
});
