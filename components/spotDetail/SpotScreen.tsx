import { useRouter } from 'expo-router';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import type { SavedSpot } from '../../database/savedSpots';
import { findLinkedSpot, resolveLinkedPlace } from '../../services/links/linkedPlace';
import type { SpotLink } from '../../services/links/parseSpotLink';
import { getObservation, type Observation } from '../../services/places/observation';
import { getSavedPlace, getSavedSpotId } from '../../services/savedSpots/savedPlace';
import { getRating } from '../../services/spots/rating';
import { PlaceHero } from '../eclipse/PlaceHero';
import { useFormatter } from '../root/LocaleProvider';
import { DeleteSpotButton } from '../savedSpots/DeleteSpotButton';
import { EditSpotSheet } from '../savedSpots/EditSpotSheet';
import { SaveSpotSheet } from '../savedSpots/SaveSpotSheet';
import { SpotNote } from '../savedSpots/SpotNote';
import { useSavedSpots } from '../savedSpots/useSavedPlaces';
import { RecommendationBadge } from '../spots/RecommendationBadge';
import { AfterFirstPaint } from '../ui/AfterFirstPaint';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { TwilightBackdrop } from '../ui/TwilightBackdrop';
import { SelectPlaceButton } from './SelectPlaceButton';
import { SpotActions } from './SpotActions';
import { SpotSections } from './SpotSections';
import { SpotSummary } from './SpotSummary';

interface FormTarget {
  observation: Observation;
  spot?: SavedSpot;
}

function SpotForm({ observation, spot, onClose }: FormTarget & { onClose: () => void }) {
  const router = useRouter();
  if (spot) return <EditSpotSheet spot={spot} onClose={onClose} />;
  return (
    <SaveSpotSheet
      eventId={observation.eventId}
      place={observation.place}
      onClose={onClose}
      onSaved={(place) => router.setParams({ saved: getSavedSpotId(place) })}
    />
  );
}

export function SpotScreen({ link }: { link: SpotLink }) {
  const { t, formatEventDate } = useFormatter();
  const linkedPlace = useMemo(() => resolveLinkedPlace(link), [link]);
  const spot = findLinkedSpot(link, useSavedSpots(link.event));
  const observation = getObservation(link.event, spot ? getSavedPlace(spot) : linkedPlace);
  // An incoming link replaces `link` in place. An open form keeps the target it was opened for.
  const [formTarget, setFormTarget] = useState<FormTarget | null>(null);
  const openForm = () => setFormTarget({ observation, spot });
  return (
    <>
      <Screen
        key={linkedPlace.key}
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
          <PlaceHero observation={observation}>
            <RecommendationBadge badge={getRating(observation).badge} />
          </PlaceHero>
        </View>
        <SpotActions observation={observation} isSaved={spot !== undefined} onOpenForm={openForm} />
        {spot && <SpotNote note={spot.note} onPress={openForm} />}
        <SpotSummary observation={observation} />
        <AfterFirstPaint>
          <SpotSections observation={observation} />
        </AfterFirstPaint>
      </Screen>
      {formTarget && <SpotForm {...formTarget} onClose={() => setFormTarget(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  // Keeps the scroll view's edge from cutting the corona.
  hero: { paddingTop: SPACING.xl },
});
