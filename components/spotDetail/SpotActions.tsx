import { useRouter } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Check from 'lucide-react-native/icons/check';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import Scale from 'lucide-react-native/icons/scale';
import Share2 from 'lucide-react-native/icons/share-2';
import { StyleSheet } from 'react-native';

import { MAX_COMPARISON_SIZE } from '../../constants/limits';
import { SPACING } from '../../constants/theme';
import { findComparedPlace } from '../../services/compare/comparison';
import { createDirectionsUrl } from '../../services/links/directionsUrl';
import { formatSpotShareText } from '../../services/links/shareText';
import type { Observation } from '../../services/places/observation';
import { useComparison } from '../compare/useComparison';
import { useFormatter } from '../root/LocaleProvider';
import { useDeviceActions } from '../root/useDeviceActions';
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
  isSaved: boolean;
  onOpenForm: () => void;
}

export function SpotActions({ observation, isSaved, onOpenForm }: Props) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { openUrl, shareText } = useDeviceActions();
  return (
    <Row style={styles.row}>
      <CompareAction observation={observation} />
      <ActionButton
        icon={isSaved ? Pencil : Bookmark}
        label={t(isSaved ? 'spotDetail.action.edit' : 'spotDetail.action.save')}
        spokenLabel={t(isSaved ? 'savedSpots.edit' : 'savedSpots.save')}
        onPress={onOpenForm}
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
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -SPACING.xs, marginBottom: SPACING.xs },
});
