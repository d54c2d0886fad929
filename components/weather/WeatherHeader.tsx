import { useRouter } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { joinDetails } from '../../services/i18n/formatter';
import type { Observation } from '../../services/places/observation';
import { useFormatter } from '../root/LocaleProvider';
import { IconButton } from '../ui/IconButton';
import { ScreenHeader } from '../ui/ScreenHeader';

/** Scrolls with the content, because a pinned header would clip the hero's corona. */
export function WeatherHeader({ observation }: { observation: Observation }) {
  const { t, formatPlaceName, formatEventDate } = useFormatter();
  const router = useRouter();
  const placeName = formatPlaceName(observation.place);
  return (
    <View style={styles.header}>
      <ScreenHeader
        title={t('common.tabs.weather')}
        subtitle={joinDetails(placeName, formatEventDate(observation.eventId, 'long'))}
        trailing={
          <IconButton
            icon={Search}
            label={t('home.changePlace', { place: placeName })}
            onPress={() => router.navigate('/search')}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.md, zIndex: 1 },
});
