import FlaskConical from 'lucide-react-native/icons/flask-conical';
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
import { Badge } from '../ui/Badge';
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
    <Row isWrapping justify="space-between" style={styles.note} testID="weather-basis">
      <Row isWrapping gap="sm" style={styles.shrinkable}>
        <Text variant="footnote" color="muted">
          {formatWeatherBasis(formatter, eventId, { ageMs, hasHistory })}
        </Text>
        {isSample && <Badge variant="neutral" icon={FlaskConical} label={t('weather.sample')} />}
      </Row>
      {fetchedAtMs !== null && (
        <Row gap="md" style={styles.shrinkable}>
          <CreditLink label={t('weather.credit')} url={OPEN_METEO_URL} />
          <CreditLink label={'CC\u00A0BY\u00A04.0'} url={OPEN_METEO_LICENCE_URL} />
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  note: { columnGap: SPACING.md },
  shrinkable: { flexShrink: 1 },
  link: { textDecorationLine: 'underline' },
});
