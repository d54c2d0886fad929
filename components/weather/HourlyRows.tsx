import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { MS_PER_HOUR } from '../../constants/units';
import type { ForecastHour } from '../../database/forecast';
import { joinDetails } from '../../services/i18n/formatter';
import { useFormatter } from '../root/LocaleProvider';
import { Divider } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

interface RowProps {
  hour: ForecastHour;
  utcOffsetMin: number;
  isNearestToMax: boolean;
}

function HourRow({ hour, utcOffsetMin, isNearestToMax }: RowProps) {
  const { t, formatTime, formatOptionalPercent, formatTemperature, formatVisibility } =
    useFormatter();
  const values = [
    ['low', formatOptionalPercent(hour.cloudLowPct)],
    ['mid', formatOptionalPercent(hour.cloudMidPct)],
    ['high', formatOptionalPercent(hour.cloudHighPct)],
    ['rain', formatOptionalPercent(hour.precipPct)],
    ['visibility', formatVisibility(hour.visibilityM)],
  ] as const;
  const color = isNearestToMax ? 'accent' : 'text';
  return (
    <Column accessible gap="xs" testID="hourly-row">
      <Row isWrapping justify="space-between" style={styles.summary}>
        <Text variant="bodyStrong" color={color}>
          {formatTime(hour.timeMs, utcOffsetMin, 'hour')}
        </Text>
        <Text variant="bodyStrong" color={color}>
          {joinDetails(
            `${t('forecast.value.cloud')} ${formatOptionalPercent(hour.cloudTotalPct)}`,
            formatTemperature(hour.temperatureC),
          )}
        </Text>
      </Row>
      <Row isWrapping style={styles.values}>
        {values.map(([name, value]) => (
          <Column key={name} style={styles.value}>
            <Text variant="footnote" color="muted">
              {t(`forecast.value.${name}`)}
            </Text>
            <Text variant="caption">{value}</Text>
          </Column>
        ))}
      </Row>
    </Column>
  );
}

interface Props {
  hours: ForecastHour[];
  utcOffsetMin: number;
  maxMs: number;
}

export function HourlyRows({ hours, utcOffsetMin, maxMs }: Props) {
  const { t } = useFormatter();
  return (
    <>
      {hours.map((hour) => (
        <Fragment key={hour.timeMs}>
          <HourRow
            hour={hour}
            utcOffsetMin={utcOffsetMin}
            isNearestToMax={Math.abs(hour.timeMs - maxMs) <= MS_PER_HOUR / 2}
          />
          <Divider />
        </Fragment>
      ))}
      <Text variant="footnote" color="muted">
        {t('forecast.hourly.legend')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { columnGap: SPACING.sm },
  values: { rowGap: SPACING.xs },
  // Five values share a row at 390 pt, and wrap after the cloud layers at 320 pt.
  value: { flexGrow: 1, minWidth: 64, maxWidth: '33.3%' },
});
