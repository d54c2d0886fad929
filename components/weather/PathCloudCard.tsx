import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '../../constants/theme';
import { getEventMonthCloudPct } from '../../services/climate/cloudHistory';
import { joinDetails } from '../../services/i18n/formatter';
import type { Observation } from '../../services/places/observation';
import { getPathCloud, type CountryCloud } from '../../services/weather/pathCloud';
import { useFormatter } from '../root/LocaleProvider';
import { Card, Divider } from '../ui/Card';
import { Row } from '../ui/Layout';
import { StatGrid, type Stat } from '../ui/StatGrid';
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
  const ranking = [...pathCloud.countries].sort(
    (first, second) => first.cloudPct - second.cloudPct,
  );

  function createStat(rank: 'clearest' | 'cloudiest', country: CountryCloud): Stat {
    return {
      value: formatCountry(country.key),
      label: joinDetails(t(`cloudHistory.path.${rank}`), formatPercent(country.cloudPct)),
    };
  }

  return (
    <Card testID="path-cloud">
      <CardHeading
        title={t('cloudHistory.path.title')}
        subtitle={t('cloudHistory.path.subtitle', { month: formatEventDate(eventId, 'month') })}
      />
      {cloudPct !== null && (
        <Row gap="sm">
          <View style={[styles.swatch, { backgroundColor: colors.highlight }]} />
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
        marker={cloudPct === null ? null : { lon: place.lon, cloudPct }}
      />
      <Text variant="footnote" color="muted">
        {t('cloudHistory.path.gaps')}
      </Text>
      <Divider />
      <StatGrid
        stats={[
          createStat('clearest', ranking[0]!),
          createStat('cloudiest', ranking[ranking.length - 1]!),
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: RADII.pill },
});
