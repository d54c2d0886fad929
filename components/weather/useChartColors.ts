import { CLOUD_COLORS } from '../../constants/weather';
import { useColors, useThemeName } from '../ui/theme';

export function useChartColors() {
  return { ...useColors(), cloud: CLOUD_COLORS.chart[useThemeName()] };
}
