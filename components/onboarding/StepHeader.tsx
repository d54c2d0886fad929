import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADII } from '../../constants/theme';
import { Row } from '../ui/Layout';
import { ScreenHeader } from '../ui/ScreenHeader';
import { createThemedStyles } from '../ui/theme';

const STEP_NUMBERS = [1, 2, 3];

/** A back button opposite the progress through onboarding. */
export function StepHeader({ stepNumber }: { stepNumber: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('onboarding.step', { step: stepNumber, total: STEP_NUMBERS.length });
  return (
    <ScreenHeader
      hasBackButton
      trailing={
        <Row accessible role="img" aria-label={label} gap="xs">
          {STEP_NUMBERS.map((number) => (
            <View key={number} style={[styles.segment, number <= stepNumber && styles.reached]} />
          ))}
        </Row>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  segment: {
    width: 22,
    height: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.muted,
    opacity: 0.4,
  },
  reached: { backgroundColor: colors.accent, opacity: 1 },
}));
