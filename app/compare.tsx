import { useLocalSearchParams, useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';

import { ComparisonInvitation } from '../components/compare/ComparisonInvitation';
import { ComparisonResults } from '../components/compare/ComparisonResults';
import { useComparison } from '../components/compare/useComparison';
import { useEventId } from '../components/plans/useSelection';
import { useFormatter } from '../components/root/LocaleProvider';
import { Button } from '../components/ui/Button';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { useShowToast } from '../components/ui/Toast';
import { MAX_COMPARISON_SIZE, MIN_COMPARISON_SIZE } from '../constants/limits';
import { parseEventId } from '../services/eclipse';
import { joinDetails } from '../services/i18n/formatter';

export default function CompareRoute() {
  const { t, formatEventDate } = useFormatter();
  const router = useRouter();
  const showToast = useShowToast();
  const { event } = useLocalSearchParams();
  const currentEventId = useEventId();
  const eventId = parseEventId(event) ?? currentEventId;
  const { places, removePlace } = useComparison(eventId);
  const isFull = places.length >= MAX_COMPARISON_SIZE;
  const subtitle = joinDetails(
    formatEventDate(eventId, 'short'),
    places.length > 0 && t('compare.size', { size: places.length, max: MAX_COMPARISON_SIZE }),
  );

  function openSearch(): void {
    if (isFull) showToast({ message: t('compare.refusal.full', { max: MAX_COMPARISON_SIZE }) });
    else router.navigate({ pathname: '/search', params: { purpose: 'compare', event: eventId } });
  }

  return (
    <Screen
      header={<ScreenHeader hasBackButton title={t('compare.title')} subtitle={subtitle} />}
      footer={
        <Button
          variant={isFull ? 'secondary' : 'primary'}
          icon={Plus}
          label={t('compare.add')}
          onPress={openSearch}
        />
      }
      testID="compare-screen"
    >
      {places.length > 0 && (
        <ComparisonResults eventId={eventId} places={places} onRemove={removePlace} />
      )}
      {places.length < MIN_COMPARISON_SIZE && <ComparisonInvitation eventId={eventId} />}
    </Screen>
  );
}
