import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { Button } from '../ui/Button';
import { Divider } from '../ui/Card';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { LineLegendItem, MarkerLegendItem } from './Legend';
import { MapCard } from './MapCard';

/** Shown while there is no pin: a short legend, and both ways to drop one. */
export function HintCard({ onDropPin }: { onDropPin: () => void }) {
  const { t } = useTranslation();
  return (
    <MapCard>
      <Row isWrapping gap="sm">
        <Text variant="caption" color="muted" style={styles.hint}>
          {t('map.hint')}
        </Text>
        <Button icon={MapPin} label={t('map.pin.drop')} onPress={onDropPin} />
      </Row>
      <Divider />
      <Row isWrapping style={styles.legend}>
        <LineLegendItem kind="band" variant="footnote" />
        <MarkerLegendItem kind="best" variant="footnote" />
        <MarkerLegendItem kind="great" variant="footnote" />
      </Row>
    </MapCard>
  );
}

const styles = StyleSheet.create({
  hint: { flexGrow: 1, flexBasis: 130 },
  legend: { columnGap: SPACING.sm, justifyContent: 'space-between' },
});
