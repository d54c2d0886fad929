import { getEventMonthCloudPct } from '../../services/climate/cloudHistory';
import type { Observation } from '../../services/places/observation';
import { getSkyCover } from '../../services/weather/conditions';
import { useFormatter } from '../root/LocaleProvider';
import { WeatherHero } from './WeatherHero';

export function HistoryHero({ observation }: { observation: Observation }) {
  const { t, formatEventDate } = useFormatter();
  const cloudPct = getEventMonthCloudPct(observation.eventId, observation.place);
  if (cloudPct === null) return null;
  const cover = getSkyCover(cloudPct);
  return (
    <WeatherHero
      observation={observation}
      verdict={cover}
      period={t('cloudHistory.period', { month: formatEventDate(observation.eventId, 'month') })}
      title={t(`cloudHistory.verdict.${cover}`)}
      cloudPct={cloudPct}
      cloudLabel={t('cloudHistory.figure')}
      testID="history-verdict"
    />
  );
}
