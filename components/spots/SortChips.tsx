import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { SPOT_SORTS, type SpotSort } from '../../services/spots/spotQuery';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Layout';

export function SortChips({
  sort,
  onChange,
}: {
  sort: SpotSort;
  onChange: (sort: SpotSort) => void;
}) {
  const { t } = useTranslation();
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
      <Row role="radiogroup" aria-label={t('spots.sortBy')} style={styles.chips}>
        {SPOT_SORTS.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={t(`spots.sort.${option}`)}
            isSelected={option === sort}
            onPress={() => onChange(option)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  chips: { gap: 6, paddingHorizontal: SPACING.lg },
});
