import Haze from 'lucide-react-native/icons/haze';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';

import type { VisibleCircumstances } from '../../services/eclipse';
import type { ForecastOutlook } from '../../services/weather/cloudOutlook';
import { getHeatRisk, getCloudVerdict } from '../../services/weather/conditions';
import { useFormatter } from '../root/LocaleProvider';
import { Notice } from '../ui/Notice';

interface Props {
  outlook: ForecastOutlook;
  circumstances: VisibleCircumstances;
}

/** Advice on dangerous heat and on high cloud, where either is forecast. */
export function ForecastAdvice({ outlook, circumstances }: Props) {
  const { t, formatTemperature } = useFormatter();
  const heatRisk = getHeatRisk(outlook.forecast.hours, circumstances);
  return (
    <>
      {heatRisk && (
        <Notice
          tone={heatRisk.level === 'extreme' ? 'danger' : 'warning'}
          icon={ThermometerSun}
          title={t(`forecast.heat.${heatRisk.level}`, {
            temperature: formatTemperature(heatRisk.peakTemperatureC),
          })}
          body={t('forecast.heat.advice')}
        />
      )}
      {getCloudVerdict(outlook, circumstances.max) === 'highCloud' && (
        <Notice
          tone="info"
          icon={Haze}
          title={t('forecast.highCloud.title')}
          body={t('forecast.highCloud.body')}
        />
      )}
    </>
  );
}
