import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { getEventMonthCloudPct } from '../../services/climate/cloudHistory';
import { joinDetails } from '../../services/i18n/formatter';
import type { Observation } from '../../services/places/observation';
import { getPathCloud } from '../../services/weather/pathCloud';
import { useFormatter } from '../root/LocaleProvider';
import { Card, Divider } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { CardHeading } from './CardHeading';
import { PathCloudChart } from './PathCloudChart';
import { useChartColors } from './useChartColors';

export function PathCloudCard({ observation }: { observation: Observation }) {
  const { t, formatEventDate, formatPlaceName, formatCountry, formatPercent } = useFormatter();
  const colors = useChartColors();
  const { eventId, place, circumstances } = observation;
  const pathCloud = useMemo(() => getPathCloud(eventId), [eventId]);
  const cloudPct = getEventMonthCloudPct(eventId, place);
  const subtitle = t('cloudHistory.path.subtitle', { month: formatEventDate(eventId, 'month') });
  return (
    <Card testID="path-cloud">
      <CardHeading title={t('cloudHistory.path.title')} subtitle={subtitle} />
      {cloudPct !== null && (
        <Row gap="sm">
          <View style={[styles.swatch, { backgroundColor: colors.sun }]} />
          <Text variant="captionStrong" color="accent">
            {joinDetails(
              formatPlaceName(place),
              formatPercent(cloudPct),
              circumstances.status !== 'total' && t('cloudHistory.path.noTotality'),
            )}
          </Text>
        </Row>
      )}
      <PathCloudChart
        pathCloud={pathCloud}
        spokenLabel={subtitle}
        marker={cloudPct === null ? null : { lon: place.lon, cloudPct }}
      />
      <Text variant="footnote" color="muted">
        {t('cloudHistory.path.gaps')}
      </Text>
      <Divider />
      <Row isWrapping align="flex-start" style={styles.countries}>
        {pathCloud.countries.map((country) => (
          <Column key={country.key} accessible style={styles.country}>
            <Text variant="bodyStrong">{formatPercent(country.cloudPct)}</Text>
            <Text variant="footnote" color="muted">
              {formatCountry(country.key)}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  countries: { rowGap: SPACING.sm },
  country: { width: '33.3%' },
  swatch: { width: 10, height: 10, borderRadius: RADII.pill },
});
