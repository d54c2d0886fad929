import { useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';

import { useComparison } from '../components/compare/useComparison';
import { useEventId } from '../components/plans/useSelection';
import { useDatabase } from '../components/root/appContext';
import { useFormatter } from '../components/root/LocaleProvider';
import { PlacePickerScreen } from '../components/search/PlacePickerScreen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { useGoBack } from '../components/ui/useGoBack';
import type { Place } from '../database/place';
import { parseEventId } from '../services/eclipse';

/** Selects a place, or with `purpose=compare` adds one to the comparison of `event`. */
export default function SearchRoute() {
  const { t, formatEventDate } = useFormatter();
  const params = useLocalSearchParams<{ purpose?: string; event?: string }>();
  const selectedEventId = useEventId();
  const comparedEventId = parseEventId(params.event) ?? selectedEventId;
  const purpose = params.purpose === 'compare' ? 'compare' : 'select';
  const eventId = purpose === 'compare' ? comparedEventId : selectedEventId;
  const { selections } = useDatabase();
  const { addPlace } = useComparison(eventId);
  const goBack = useGoBack();
  // The results stay pressable until the screen has closed.
  const hasPicked = useRef(false);

  function pickPlace(place: Place): void {
    if (hasPicked.current) return;
    if (purpose === 'select') selections.put(eventId, place);
    else if (!addPlace(place)) return;
    hasPicked.current = true;
    goBack();
  }

  return (
    <PlacePickerScreen
      header={
        <ScreenHeader
          hasBackButton
          title={t(`search.title.${purpose}`)}
          subtitle={t('spotDetail.event', { date: formatEventDate(eventId, 'long') })}
        />
      }
      autoFocus
      eventId={eventId}
      onPick={pickPlace}
      testID="search-screen"
    />
  );
}
