import { reloadAppAsync } from 'expo';
import { useStore } from 'zustand';

import { useEventId } from '../../../components/plans/useSelection';
import { Card } from '../../../components/ui/Card';
import { Chip } from '../../../components/ui/Chip';
import { Row } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import { MS_PER_SECOND } from '../../../constants/units';
import { FORECAST_MAX_AGE_MS } from '../../../constants/weather';
import { FORECAST_KEY_PREFIX } from '../../../database/forecastCache';
import { getForecastOpeningMs } from '../../../services/weather/forecastWindow';
import { devClock, setDevClock } from '../../standIns/clock';
import { forecastStore, SCENARIO_NAMES } from '../../standIns/forecast';
import { devKeyValueStore } from '../../standIns/store';
import { StoreChoice } from '../StoreChoice';

function restartWithoutCache(): void {
  for (const key of devKeyValueStore.getAllKeys()) {
    if (key.startsWith(FORECAST_KEY_PREFIX)) devKeyValueStore.remove(key);
  }
  void reloadAppAsync();
}

export default function ForecastSection() {
  const openingMs = getForecastOpeningMs(useEventId());
  const { requestCount, lastLocationCount } = useStore(forecastStore);
  return (
    <Card title="Forecast">
      <StoreChoice store={forecastStore} field="scenario" values={SCENARIO_NAMES} />
      <Text variant="caption" color="muted">
        A scenario applies to the next request: expire or clear the cache to see it. Requests:{' '}
        {requestCount}. Locations in the last: {lastLocationCount}.
      </Text>
      <Row isWrapping gap="xs">
        <Chip label="Opening − 3 s" onPress={() => setDevClock(openingMs - 3 * MS_PER_SECOND)} />
        <Chip
          label="Expire cache (+3 h)"
          onPress={() => setDevClock(devClock.getTimeMs() + FORECAST_MAX_AGE_MS)}
        />
        <Chip label="Clear cache and restart" onPress={restartWithoutCache} />
      </Row>
    </Card>
  );
}
