import { createWeatherFormats } from '../../services/weather/weatherFormats';
import { useFormatter } from '../root/LocaleProvider';

export function useWeatherFormatter() {
  const formatter = useFormatter();
  return { ...formatter, ...createWeatherFormats(formatter) };
}
