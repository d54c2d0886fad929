import { StyleSheet } from 'react-native';

import type { EventId } from '../../constants/eclipses';
import { SPACING } from '../../constants/theme';
import { MS_PER_MINUTE } from '../../constants/units';
import { OPEN_METEO_LICENCE_URL, OPEN_METEO_URL } from '../../constants/weather';
import type { CloudOutlook, CloudOutlooks } from '../../services/weather/cloudOutlook';
import { formatWeatherBasis, getWeatherBasis } from '../../services/weather/weatherBasis';
import { useFormatter } from '../root/LocaleProvider';
import { useClockValue } from '../root/useClockValue';
import { useDeviceActions } from '../root/useDeviceActions';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function CreditLink({ label, url }: { label: string; url: string }) {
  const { openUrl } = useDeviceActions();
  return (
    <Touchable role="link" onPress={() => openUrl(url)} style={styles.shrinkable}>
      <Text variant="footnote" color="muted" style={styles.link}>
        {label}
      </Text>
    </Touchable>
  );
}

interface Props {
  eventId: EventId;
  outlooks: CloudOutlooks | CloudOutlook[];
}

/** Names the basis of `outlooks`. The provider's licence requires it beside every forecast. */
export function WeatherBasisNote({ eventId, outlooks }: Props) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { fetchedAtMs, hasHistory, isSample } = getWeatherBasis([...outlooks.values()]);
  const ageMs = useClockValue((nowMs) =>
    fetchedAtMs === null ? null : Math.floor((nowMs - fetchedAtMs) / MS_PER_MINUTE) * MS_PER_MINUTE,
  );
  return (
    <Row isWrapping style={styles.note} testID="weather-basis">
      <Text variant="footnote" color="muted" style={styles.basis}>
        {formatWeatherBasis(formatter, eventId, { ageMs, hasHistory })}
        {isSample && (
          <Text variant="footnoteStrong" color="accent">{`\n${t('weather.sample')}`}</Text>
        )}
      </Text>
      {fetchedAtMs !== null && (
        <Row gap="sm" style={styles.shrinkable}>
          <CreditLink label="Open-Meteo" url={OPEN_METEO_URL} />
          <CreditLink label={'CC\u00A0BY\u00A04.0'} url={OPEN_METEO_LICENCE_URL} />
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  note: { columnGap: SPACING.md },
  basis: { flexGrow: 1, flexBasis: 150 },
  shrinkable: { flexShrink: 1 },
  link: { textDecorationLine: 'underline' },
});
