import { SKY_COLORS } from '../../constants/theme';
import { CLOUD_COLORS } from '../../constants/weather';
import { useColors, useThemeName } from '../ui/theme';

export function useChartColors() {
  const themeName = useThemeName();
  return {
    ...useColors(),
    cloud: CLOUD_COLORS.chart[themeName],
    highlight: themeName === 'night' ? SKY_COLORS.sun : SKY_COLORS.sunOnLight,
  };
}
