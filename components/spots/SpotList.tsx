import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useMemo, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { EventId } from '../../constants/eclipses';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import type { Place } from '../../database/place';
import type { Observation } from '../../services/places/observation';
import {
  COLLAPSED_SAVED_COUNT,
  listSpotItems,
  type SpotListItem,
} from '../../services/spots/spotListItems';
import { querySpots, type SpotQuery } from '../../services/spots/spotQuery';
import { useFormatter } from '../root/LocaleProvider';
import { ShareSavedSpotsButton } from '../savedSpots/ShareSavedSpotsButton';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { WeatherBasisNote } from '../weather/WeatherBasisNote';
import { SaveSpotHint } from './SaveSpotHint';
import { SpotRow } from './SpotRow';
import { SHORTCUTS_CLEARANCE } from './SpotShortcuts';

const ROWS_PER_SCREEN = 5;
const RENDERED_SCREEN_COUNT = 5;

function getItemKey(item: SpotListItem): string {
  return item.type === 'spot' ? item.observation.place.key : item.type;
}

function SectionHeading({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <Row isWrapping justify="space-between" style={styles.heading}>
      <Text variant="bodyStrong" role="heading">
        {title}
      </Text>
      <Row gap="md">{children}</Row>
    </Row>
  );
}

interface Props extends SpotQuery {
  eventId: EventId;
  observations: Observation[];
  origin: Place;
  onClearCountry: () => void;
}

export function SpotList({
  eventId,
  observations,
  outlooks,
  origin,
  sort,
  countryCode,
  onClearCountry,
}: Props) {
  const { t, formatNumber, formatPlaceName } = useFormatter();
  const [isSavedExpanded, setIsSavedExpanded] = useState(false);
  const items = useMemo(
    () =>
      listSpotItems(
        querySpots(observations, { sort, countryCode, origin, outlooks }),
        isSavedExpanded,
      ),
    [observations, sort, countryCode, origin, outlooks, isSavedExpanded],
  );
  const hasForecasts = [...outlooks.values()].some(({ basis }) => basis === 'forecast');

  function renderItem({ item }: { item: SpotListItem }) {
    switch (item.type) {
      case 'spot':
        return (
          <SpotRow
            observation={item.observation}
            origin={origin}
            outlook={outlooks.get(item.observation.place.key)}
            isAmongForecasts={hasForecasts}
          />
        );
      case 'savedHeading':
        return (
          <SectionHeading title={t('spots.saved.title')}>
            {item.savedCount > COLLAPSED_SAVED_COUNT && (
              <Button
                variant="link"
                label={
                  isSavedExpanded
                    ? t('spots.saved.showFewer')
                    : t('spots.saved.showAll', { total: formatNumber(item.savedCount) })
                }
                onPress={() => setIsSavedExpanded(!isSavedExpanded)}
              />
            )}
            <ShareSavedSpotsButton eventId={eventId} />
          </SectionHeading>
        );
      case 'recommendedHeading':
        return <SectionHeading title={t('spots.recommended')} />;
      case 'noneRecommended':
        return (
          <EmptyState
            icon={MapPinOff}
            title={t('spots.noneRecommended.title')}
            body={t('spots.noneRecommended.body')}
            action={{ label: t('spots.noneRecommended.action'), onPress: onClearCountry }}
          />
        );
    }
  }

  return (
    <FlatList
      // A new query starts at the top with one screen of rows.
      key={`${eventId}:${sort}:${countryCode}`}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      initialNumToRender={ROWS_PER_SCREEN}
      maxToRenderPerBatch={ROWS_PER_SCREEN}
      windowSize={RENDERED_SCREEN_COUNT}
      ListHeaderComponent={
        <View style={styles.caption}>
          <Text variant="footnote" color="muted">
            {t('spots.origin', { place: formatPlaceName(origin) })}
          </Text>
          <WeatherBasisNote eventId={eventId} outlooks={outlooks} />
        </View>
      }
      ListFooterComponent={SaveSpotHint}
      style={styles.list}
      contentContainerStyle={styles.content}
      testID="spot-list"
    />
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SPACING.lg },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SHORTCUTS_CLEARANCE },
  caption: { paddingBottom: SPACING.sm },
  heading: { minHeight: MIN_TOUCH_SIZE, columnGap: SPACING.md, paddingBottom: SPACING.sm },
});
