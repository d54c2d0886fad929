import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { SKY_COLORS } from '../../constants/theme';
import { useThemeName } from './theme';

/** An indigo glow behind the top of a screen, in the Night theme only. */
export function TwilightBackdrop() {
  const gradientId = useId();
  if (useThemeName() !== 'night') return null;
  return (
    <View aria-hidden style={styles.backdrop}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId} cx="78%" cy="26%" fx="78%" fy="26%" r="74%">
            <Stop offset={0} stopColor={SKY_COLORS.twilight} />
            <Stop offset={1} stopColor={SKY_COLORS.twilight} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, height: 520, pointerEvents: 'none' },
});
