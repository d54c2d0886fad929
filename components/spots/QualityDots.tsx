import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADII } from '../../constants/theme';
import { MAX_QUALITY } from '../../services/spots/rule';
import { Row } from '../ui/Layout';
import { createThemedStyles } from '../ui/theme';

export function QualityDots({ quality }: { quality: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row
      accessible
      role="img"
      aria-label={t('rating.quality', { quality, max: MAX_QUALITY })}
      gap="xs"
    >
      {Array.from({ length: MAX_QUALITY }, (_, index) => (
        <View key={index} style={[styles.dot, index < quality && styles.filledDot]} />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dot: {
    width: 10,
    height: 10,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.accent,
  },
  filledDot: { backgroundColor: colors.accent },
}));
