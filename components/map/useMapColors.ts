import { MAP_COLORS, type MapColors } from '../../constants/map';
import { useThemeName } from '../ui/theme';

export function useMapColors(): MapColors {
  return MAP_COLORS[useThemeName()];
}
