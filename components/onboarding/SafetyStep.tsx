import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SafetySummary } from '../safety/SafetySummary';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { TwilightBackdrop } from '../ui/TwilightBackdrop';
import { GlassesTimeline } from './GlassesTimeline';
import { StepHeader } from './StepHeader';

export function SafetyStep({ onContinue }: { onContinue: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen
      header={<StepHeader stepNumber={2} />}
      backdrop={<TwilightBackdrop />}
      testID="onboarding-safety-screen"
    >
      <Column gap="xs">
        <Text variant="display" role="heading">
          {t('onboarding.safety.title')}
        </Text>
        <Text color="muted">{t('onboarding.safety.body')}</Text>
      </Column>
      <Column gap="xl" justify="space-evenly" style={styles.rules}>
        <GlassesTimeline />
        <SafetySummary />
      </Column>
      {/* Not in the footer: on a small screen, it must not be reachable before the rules. */}
      <Button label={t('safetyGate.acknowledge')} onPress={onContinue} />
    </Screen>
  );
}

const styles = StyleSheet.create({ rules: { flexGrow: 1 } });
