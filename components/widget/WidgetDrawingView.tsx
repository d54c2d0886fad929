import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { RADII } from '../../constants/theme';
import { WIDGET_CORONA_EXTENT } from '../../constants/widget';
import type { WidgetDrawing } from '../../services/widget/widget';
import { Corona } from '../eclipse/Corona';

export function WidgetDrawingView({ drawing, size }: { drawing: WidgetDrawing; size: number }) {
  const { hasCorona, clipRadius, disks } = drawing;
  const viewBox = [-clipRadius, -clipRadius, 2 * clipRadius, 2 * clipRadius].join(' ');
  return (
    <View style={[styles.square, { width: size, height: size }]}>
      {hasCorona && <Corona sunRadius={size / (2 * WIDGET_CORONA_EXTENT)} />}
      <View style={styles.clip}>
        <Svg width={size * clipRadius} height={size * clipRadius} viewBox={viewBox}>
          {disks.map(({ x, y, radius, color }, index) => (
            <Circle key={index} cx={x} cy={y} r={radius} fill={color} />
          ))}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: 'center', justifyContent: 'center' },
  clip: { overflow: 'hidden', borderRadius: RADII.pill },
});
