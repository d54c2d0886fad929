import { StyleSheet } from 'react-native';

import { useTimerText } from '../eclipse/useCountdown';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';

export function PhaseCountdown({ label, targetMs }: { label: string; targetMs: number }) {
  return (
    <Column accessible role="timer" align="center" testID="sky-countdown">
      <Text variant="bodyStrong" isCentered>
        {label}
      </Text>
      <Text variant="figureLarge" allowFontScaling={false} style={styles.digits}>
        {useTimerText(targetMs)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  digits: { fontSize: 66, lineHeight: 74, letterSpacing: -2.5 },
});
