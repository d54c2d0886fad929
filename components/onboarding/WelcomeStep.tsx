import { StyleSheet, View } from 'react-native';

import { APP_NAME } from '../../constants/app';
import { EVENT_IDS } from '../../constants/eclipses';
import { SPACING } from '../../constants/theme';
import { joinDetails } from '../../services/i18n/formatter';
import { LanguagePicker } from '../more/LanguagePicker';
import { useFormatter } from '../root/LocaleProvider';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { ThemeContext } from '../ui/theme';
import { TwilightBackdrop } from '../ui/TwilightBackdrop';
import { useElementSize } from '../ui/useElementSize';
import { Stars } from './Stars';
import { TotalityAnimation } from './TotalityAnimation';

/** The Sun's radius as a fraction of the shorter side of the space above the title. */
const SUN_RADIUS_FRACTION = 0.21;

export function WelcomeStep({ onContinue }: { onContinue: () => void }) {
  const { t, formatEventDate } = useFormatter();
  const [skySize, handleSkyLayout] = useElementSize();
  const sunRadius = Math.round(SUN_RADIUS_FRACTION * Math.min(skySize.width, skySize.height));
  const footer = (
    <>
      <Button label={t('common.continue')} onPress={onContinue} />
      <Text variant="footnote" color="muted" isCentered>
        {t('onboarding.promise')}
      </Text>
    </>
  );
  return (
    <ThemeContext value="night">
      <Screen backdrop={<TwilightBackdrop />} footer={footer} testID="onboarding-screen">
        <View aria-hidden onLayout={handleSkyLayout} style={styles.sky}>
          <Stars />
          {sunRadius > 0 && <TotalityAnimation sunRadius={sunRadius} />}
        </View>
        <Column gap="xs" style={styles.identity}>
          <Text variant="captionStrong" color="accent" isCentered>
            {joinDetails(...EVENT_IDS.map((eventId) => formatEventDate(eventId, 'short')))}
          </Text>
          <Text variant="display" role="heading" isCentered style={styles.name}>
            {APP_NAME}
          </Text>
          <Text color="muted" isCentered>
            {t('about.tagline')}
          </Text>
        </Column>
        <LanguagePicker />
      </Screen>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  sky: {
    flexGrow: 1,
    flexBasis: 120,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  identity: { marginBottom: SPACING.md },
  name: { fontSize: 42, lineHeight: 50 },
});
