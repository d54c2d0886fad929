import type { ForecastOutlook } from '../../services/weather/cloudOutlook';
import { getConditionsAt } from '../../services/weather/conditions';
import { useFormatter } from '../root/LocaleProvider';
import { StatGrid } from '../ui/StatGrid';

/** Cloud, temperature, rain chance and visibility at maximum. */
export function ForecastStats({ outlook, maxMs }: { outlook: ForecastOutlook; maxMs: number }) {
  const { t, formatOptionalPercent, formatTemperature, formatVisibility } = useFormatter();
  const { temperatureC, precipPct, visibilityM } = getConditionsAt(outlook.forecast.hours, maxMs);
  return (
    <StatGrid
      stats={[
        { value: formatOptionalPercent(outlook.cloudAtMaxPct), label: t('forecast.value.cloud') },
        { value: formatTemperature(temperatureC), label: t('forecast.value.temperature') },
        { value: formatOptionalPercent(precipPct), label: t('forecast.value.rain') },
        { value: formatVisibility(visibilityM), label: t('forecast.value.visibility') },
      ]}
    />
  );
}
