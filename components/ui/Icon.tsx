import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { ColorRole } from '../../constants/theme';
import { useColors } from './theme';

export type IconComponent = LucideIcon;

interface Props {
  icon: IconComponent;
  size?: number;
  color?: ColorRole;
}

/** A decorative Lucide icon, hidden from screen readers. */
export function Icon({ icon: Glyph, size = 20, color = 'text' }: Props) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={1.8} />
    </View>
  );
}
