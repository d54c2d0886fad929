import { StyleSheet } from 'react-native';

import type { EventId } from '../../constants/eclipses';
import { MIN_COMPARISON_SIZE } from '../../constants/limits';
import { SPACING } from '../../constants/theme';
import type { Place } from '../../database/place';
import { createComparisonRows } from '../../services/compare/comparisonRows';
import { useFormatter } from '../root/LocaleProvider';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { ForecastStatusNotice } from '../weather/ForecastStatusNotice';
import { useWeather } from '../weather/useWeather';
import { WeatherBasisNote } from '../weather/WeatherBasisNote';
import { BestMark } from './BestFrame';
import { createMaximumColumns, createPlanningColumns } from './columns';
import { ComparedPlace } from './ComparedPlace';
import { ComparisonTable } from './ComparisonTable';
import { TakeawayCard } from './TakeawayCard';

interface Props {
  eventId: EventId;
  places: Place[];
  onRemove: (place: Place) => void;
}

export function ComparisonResults({ eventId, places, onRemove }: Props) {
  const formatter = useFormatter();
  const { t, formatPlaceName } = formatter;
  const weather = useWeather(eventId, places);
  const rows = createComparisonRows(eventId, places, weather.outlooks);
  const forecasts = [...weather.outlooks.values()].filter(({ basis }) => basis === 'forecast');
  const planningTable = (
    <ComparisonTable
      columns={createPlanningColumns(formatter, eventId)}
      rows={rows}
      renderRowHeader={(row) => <ComparedPlace row={row} onRemove={onRemove} />}
      testID="planning-table"
    />
  );
  if (rows.length < MIN_COMPARISON_SIZE) return planningTable;
  return (
    <>
      <TakeawayCard rows={rows} />
      {planningTable}
      <Row gap="sm">
        <BestMark />
        <Text variant="footnote" color="muted">
          {t('compare.best')}
        </Text>
      </Row>
      <Text variant="heading" role="heading" style={styles.heading}>
        {t('compare.atMaximum')}
      </Text>
      <ComparisonTable
        columns={createMaximumColumns(formatter)}
        rows={rows}
        renderRowHeader={({ observation }) => (
          <Text variant="captionStrong" color="muted" style={styles.name}>
            {formatPlaceName(observation.place)}
          </Text>
        )}
        testID="maximum-table"
      />
      {forecasts.length > 0 && <WeatherBasisNote eventId={eventId} outlooks={forecasts} />}
      <ForecastStatusNotice observation={rows[0]!.observation} weather={weather} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.md },
  name: { paddingHorizontal: SPACING.sm, paddingBottom: 2 },
});
