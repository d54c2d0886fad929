import { useRouter } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { joinDetails } from '../../services/i18n/formatter';
import type { Observation } from '../../services/places/observation';
import { useFormatter } from '../root/LocaleProvider';
import { IconButton } from '../ui/IconButton';
import { ScreenHeader } from '../ui/ScreenHeader';
import { useColors } from '../ui/theme';

interface Props {
  observation: Observation;
  /** True while a displayed forecast is being refreshed. */
  isUpdating: boolean;
}

/** Scrolls with the content, because a pinned header would clip the hero's corona. */
export function WeatherHeader({ observation, isUpdating }: Props) {
  const { t, formatPlaceName, formatEventDate } = useFormatter();
  const colors = useColors();
  const router = useRouter();
  const placeName = formatPlaceName(observation.place);
  return (
    <View style={styles.header}>
      <ScreenHeader
        title={t('common.tabs.weather')}
        subtitle={joinDetails(placeName, formatEventDate(observation.eventId, 'long'))}
        trailing={
          <>
            {isUpdating && (
              <ActivityIndicator aria-label={t('weather.updating')} color={colors.accent} />
            )}
            <IconButton
              icon={Search}
              label={t('eclipse.changePlace', { place: placeName })}
              onPress={() => router.navigate('/search')}
            />
          </>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.md, zIndex: 1 },
});
