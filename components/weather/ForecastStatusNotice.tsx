import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { ActivityIndicator } from 'react-native';

import type { Observation } from '../../services/places/observation';
import { getForecastOpeningMs } from '../../services/weather/forecastWindow';
import { NotVisibleNotice } from '../eclipse/NotVisibleNotice';
import { useFormatter } from '../root/LocaleProvider';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { useColors } from '../ui/theme';
import type { ForecastRefresh } from './useForecastRefresh';
import type { Weather } from './useWeather';

function LoadingCard() {
  const { t } = useFormatter();
  const colors = useColors();
  return (
    <Card testID="forecast-loading">
      <Row gap="md">
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Text variant="bodyStrong">{t('weather.loading')}</Text>
      </Row>
    </Card>
  );
}

function FailureNotice({ title, refresh }: { title: string; refresh: ForecastRefresh }) {
  const { t } = useFormatter();
  if (!refresh.failure) return null;
  return (
    <Notice
      tone="warning"
      icon={CloudOff}
      title={title}
      body={t(`weather.failure.${refresh.failure}`)}
      action={{ label: t('common.retry'), onPress: refresh.retry }}
    />
  );
}

/** Explains a missing or outdated forecast. Renders nothing while the forecast is fresh. */
export function ForecastStatusNotice({
  observation,
  weather: { getStatus, refresh },
}: {
  observation: Observation;
  weather: Weather;
}) {
  const { t, formatDate } = useFormatter();
  const status = getStatus(observation);
  switch (status) {
    case 'ready':
      return <FailureNotice title={t('weather.outdated')} refresh={refresh} />;
    case 'loading':
      return <LoadingCard />;
    case 'failed':
      return <FailureNotice title={t('weather.unavailable')} refresh={refresh} />;
    case 'notVisible':
      return <NotVisibleNotice circumstances={observation.circumstances} />;
    case 'upcoming':
      return (
        <Notice
          tone="info"
          icon={CalendarClock}
          title={t('weather.upcoming.title', {
            date: formatDate(getForecastOpeningMs(observation.eventId), 0, 'long'),
          })}
          body={t('weather.upcoming.body')}
        />
      );
    case 'closed':
    case 'noValues':
      return (
        <Notice
          tone="info"
          icon={status === 'closed' ? CalendarCheck : CloudAlert}
          title={t(`weather.${status}.title`)}
          body={t(`weather.${status}.body`)}
        />
      );
  }
}
