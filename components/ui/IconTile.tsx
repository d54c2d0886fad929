import { View } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { createThemedStyles } from './theme';

export function IconTile({ icon, size = 38 }: { icon: IconComponent; size?: number }) {
  return (
    <View style={[useStyles().tile, { width: size, height: size, borderRadius: size / 2 }]}>
      <Icon icon={icon} size={size / 2} color="accent" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.raised },
}));
