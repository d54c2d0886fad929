import type { BottomTabBarProps } from 'expo-router/js-tabs';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Eclipse from 'lucide-react-native/icons/eclipse';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import { MAX_COMPACT_FONT_SCALE, MAX_CONTENT_WIDTH, SPACING } from '../../constants/theme';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { createThemedStyles } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

const TABS = [
  { routeName: 'index', labelKey: 'common.tabs.home', icon: House },
  { routeName: 'spots', labelKey: 'common.tabs.spots', icon: MapPin },
  { routeName: 'sky', labelKey: 'common.tabs.sky', icon: Eclipse },
  { routeName: 'weather', labelKey: 'common.tabs.weather', icon: CloudSun },
  { routeName: 'more', labelKey: 'common.tabs.more', icon: Ellipsis },
] as const;

export function TabBar({ state, navigateToTab, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row role="tablist" justify="center" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, labelKey, icon }) => {
        const route = state.routes.find(({ name }) => name === routeName);
        if (!route) return null;
        const isSelected = route === state.routes[state.index];
        const color = isSelected ? 'accent' : 'muted';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigateToTab(route.key)}
            style={styles.tab}
          >
            <Icon icon={icon} size={22} color={color} />
            <Text
              variant={isSelected ? 'footnoteStrong' : 'footnote'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={styles.label}
            >
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { backgroundColor: colors.background, borderTopColor: colors.line, borderTopWidth: 1 },
  tab: {
    flex: 1,
    maxWidth: MAX_CONTENT_WIDTH / TABS.length,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
  },
  label: { fontSize: 11 },
}));
