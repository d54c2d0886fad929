import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { findLinkedSpot, resolveLinkedPlace } from '../../services/links/linkedPlace';
import type { SpotLink } from '../../services/links/parseSpotLink';
import { getObservation } from '../../services/places/observation';
import { getSavedPlace } from '../../services/savedSpots/savedPlace';
import { PlaceHero } from '../eclipse/PlaceHero';
import { useFormatter } from '../root/LocaleProvider';
import { DeleteSpotButton } from '../savedSpots/DeleteSpotButton';
import { SpotNote } from '../savedSpots/SpotNote';
import { useSavedSpots } from '../savedSpots/useSavedPlaces';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { TwilightBackdrop } from '../ui/TwilightBackdrop';
import { SelectPlaceButton } from './SelectPlaceButton';
import { SpotActions } from './SpotActions';
import { SpotFacts } from './SpotFacts';

export function SpotScreen({ link }: { link: SpotLink }) {
  const { t, formatEventDate } = useFormatter();
  const linkedPlace = useMemo(() => resolveLinkedPlace(link), [link]);
  const spot = findLinkedSpot(link, useSavedSpots(link.event));
  const observation = getObservation(link.event, spot ? getSavedPlace(spot) : linkedPlace);
  return (
    <Screen
      backdrop={<TwilightBackdrop />}
      header={
        <ScreenHeader
          hasBackButton
          subtitle={t('spotDetail.event', { date: formatEventDate(link.event, 'long') })}
          trailing={spot && <DeleteSpotButton spot={spot} />}
        />
      }
      footer={<SelectPlaceButton observation={observation} />}
      testID="spot-screen"
    >
      <View style={styles.hero}>
        <PlaceHero observation={observation} />
      </View>
      <SpotActions observation={observation} spot={spot} />
      {spot && <SpotNote spot={spot} />}
      <SpotFacts observation={observation} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Keeps the scroll view's edge from cutting the corona.
  hero: { paddingTop: SPACING.xl },
});
