import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import emblemImage from '../../assets/emblem.png';
import { APP_NAME } from '../../constants/app';
import { RADII, SKY_COLORS, SPACING } from '../../constants/theme';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';

export function AppIdentity() {
  const { t } = useTranslation();
  return (
    <Column align="center" gap="xs" style={styles.container}>
      <Image aria-hidden source={emblemImage} style={styles.emblem} />
      <Text variant="display">{APP_NAME}</Text>
      <Text color="muted" isCentered>
        {t('about.tagline')}
      </Text>
      <Text variant="footnote" color="muted">
        {t('about.version', { version: Constants.expoConfig?.version })}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: SPACING.md },
  emblem: {
    width: 104,
    height: 104,
    borderRadius: RADII.sheet,
    backgroundColor: SKY_COLORS.twilight,
  },
});
