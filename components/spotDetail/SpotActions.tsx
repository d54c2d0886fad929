import { useRouter } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Check from 'lucide-react-native/icons/check';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import Scale from 'lucide-react-native/icons/scale';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_COMPARISON_SIZE } from '../../constants/limits';
import { SPACING } from '../../constants/theme';
import type { SavedSpot } from '../../database/savedSpots';
import { findComparedPlace } from '../../services/compare/comparison';
import { createDirectionsUrl } from '../../services/links/directionsUrl';
import { formatSpotShareText } from '../../services/links/shareText';
import type { Observation } from '../../services/places/observation';
import { getSavedSpotId } from '../../services/savedSpots/savedPlace';
import { useComparison } from '../compare/useComparison';
import { useFormatter } from '../root/LocaleProvider';
import { useDeviceActions } from '../root/useDeviceActions';
import { EditSpotSheet } from '../savedSpots/EditSpotSheet';
import { SaveSpotSheet } from '../savedSpots/SaveSpotSheet';
import { Row } from '../ui/Layout';
import { useShowToast } from '../ui/Toast';
import { ActionButton } from './ActionButton';

function CompareAction({ observation: { eventId, place } }: { observation: Observation }) {
  const { t } = useFormatter();
  const router = useRouter();
  const showToast = useShowToast();
  const { places, addPlace } = useComparison(eventId);
  const openComparison = () =>
    router.navigate({ pathname: '/compare', params: { event: eventId } });

  function addToComparison(): void {
    const action = { label: t('compare.view'), onPress: openComparison };
    if (!addPlace(place, action)) return;
    const message = t('compare.added', { size: places.length + 1, max: MAX_COMPARISON_SIZE });
    showToast({ message, action });
  }

  return findComparedPlace(places, place) ? (
    <ActionButton
      isActive
      icon={Check}
      label={t('spotDetail.action.compared')}
      spokenLabel={t('spotDetail.action.openComparison')}
      onPress={openComparison}
    />
  ) : (
    <ActionButton icon={Scale} label={t('compare.title')} onPress={addToComparison} />
  );
}

interface Props {
  observation: Observation;
  /** Set when the place is a saved spot. */
  spot?: SavedSpot;
}

export function SpotActions({ observation, spot }: Props) {
  const formatter = useFormatter();
  const { t } = formatter;
  const router = useRouter();
  const { openUrl, shareText } = useDeviceActions();
  const [isFormOpen, setIsFormOpen] = useState(false);
  const closeForm = () => setIsFormOpen(false);
  return (
    <Row style={styles.row}>
      <CompareAction observation={observation} />
      <ActionButton
        icon={spot ? Pencil : Bookmark}
        label={t(spot ? 'spotDetail.action.edit' : 'spotDetail.action.save')}
        spokenLabel={t(spot ? 'savedSpots.edit' : 'savedSpots.save')}
        onPress={() => setIsFormOpen(true)}
      />
      <ActionButton
        icon={Navigation}
        label={t('spotDetail.action.directions')}
        onPress={() => openUrl(createDirectionsUrl(observation.place))}
      />
      <ActionButton
        icon={Share2}
        label={t('spotDetail.action.share')}
        onPress={() => shareText(formatSpotShareText(formatter, observation))}
      />
      {isFormOpen && spot && <EditSpotSheet spot={spot} onClose={closeForm} />}
      {isFormOpen && !spot && (
        <SaveSpotSheet
          eventId={observation.eventId}
          place={observation.place}
          onClose={closeForm}
          onSaved={(place) => router.setParams({ saved: getSavedSpotId(place) })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -SPACING.xs, marginBottom: SPACING.xs },
});
