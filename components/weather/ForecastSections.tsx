import type { ReactNode } from 'react';

import type { VisibleCircumstances } from '../../services/eclipse';
import type { Observation } from '../../services/places/observation';
import type { ForecastSpot } from '../../services/weather/clearerNearby';
import type { ForecastOutlook } from '../../services/weather/cloudOutlook';
import { getCloudVerdict } from '../../services/weather/conditions';
import { getForecastConfidence } from '../../services/weather/confidence';
import { useFormatter } from '../root/LocaleProvider';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { ClearerNearbyCard } from './ClearerNearbyCard';
import { ForecastAdvice } from './ForecastAdvice';
import { ForecastStats } from './ForecastStats';
import { HourlyCard } from './HourlyCard';
import { ModelAgreementCard } from './ModelAgreementCard';
import { UncertaintyBadge } from './UncertaintyBadge';
import { WeatherBasisNote } from './WeatherBasisNote';
import { WeatherHero } from './WeatherHero';

interface Props {
  observation: Observation;
  circumstances: VisibleCircumstances;
  outlook: ForecastOutlook;
  nearbySpots: ForecastSpot[];
  /** Shown below the verdict. */
  statusNotice: ReactNode;
}

export function ForecastSections(props: Props) {
  const { observation, circumstances, outlook, nearbySpots, statusNotice } = props;
  const { t, formatTime } = useFormatter();
  const { eventId, utcOffsetMin } = observation;
  const { max } = circumstances;
  const verdict = getCloudVerdict(outlook, max);
  const confidence = getForecastConfidence(outlook.forecast, max);
  return (
    <>
      <WeatherHero
        observation={observation}
        verdict={verdict}
        period={t('forecast.period')}
        title={t(`forecast.verdict.${verdict}`)}
        cloudPct={outlook.cloudPct}
        cloudLabel={t('forecast.figure')}
        testID="forecast-verdict"
      />
      <UncertaintyBadge confidence={confidence} />
      <WeatherBasisNote eventId={eventId} outlooks={[outlook]} />
      {statusNotice}
      <ForecastAdvice outlook={outlook} circumstances={circumstances} />
      <HourlyCard observation={observation} circumstances={circumstances} outlook={outlook} />
      <Card>
        <Text variant="caption" color="muted">
          {t('forecast.atMaximum', { time: formatTime(max, utcOffsetMin) })}
        </Text>
        <ForecastStats outlook={outlook} maxMs={max} />
      </Card>
      <ClearerNearbyCard eventId={eventId} cloudPct={outlook.cloudPct} spots={nearbySpots} />
      <ModelAgreementCard eventId={eventId} outlook={outlook} confidence={confidence} />
    </>
  );
}
