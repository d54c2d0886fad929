import { useTranslation } from 'react-i18next';

import type { EventId } from '../../constants/eclipses';
import type { ForecastOutlook } from '../../services/weather/cloudOutlook';
import type { ForecastConfidence } from '../../services/weather/confidence';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { CardHeading } from './CardHeading';
import { CloudBarRow } from './CloudBarRow';
import { WeatherBasisNote } from './WeatherBasisNote';

interface Props {
  eventId: EventId;
  outlook: ForecastOutlook;
  confidence: ForecastConfidence;
}

/** Renders nothing for a forecast that was fetched without models. */
export function ModelAgreementCard({ eventId, outlook, confidence }: Props) {
  const { t } = useTranslation();
  const { models, agreement, isLongRange } = confidence;
  if (!outlook.forecast.modelCloudPct) return null;
  return (
    <Card testID="forecast-models">
      <CardHeading
        title={t(`forecast.models.${agreement}`)}
        subtitle={t('forecast.models.subtitle')}
      />
      {models.map(({ model, cloudPct }) => (
        <CloudBarRow
          key={model}
          label={model}
          detail={t(
            cloudPct === null ? 'forecast.models.missing' : `forecast.models.origin.${model}`,
          )}
          cloudPct={cloudPct}
        />
      ))}
      {(isLongRange || agreement === 'disagree') && (
        <Text variant="caption">
          {t(
            isLongRange ? 'forecast.models.longRangeAdvice' : 'forecast.models.disagreementAdvice',
          )}
        </Text>
      )}
      <WeatherBasisNote eventId={eventId} outlooks={[outlook]} />
    </Card>
  );
}
