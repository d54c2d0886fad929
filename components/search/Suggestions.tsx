import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_SUGGESTIONS } from '../../constants/search';
import { listSuggestedPlaces } from '../../services/search/suggestions';
import { useSavedPlaces } from '../savedSpots/useSavedPlaces';
import { MyLocationButton } from './MyLocationButton';
import { ResultSection, type PickerProps } from './ResultSection';

/** What the picker offers before anything is typed. */
export function Suggestions(pickerProps: PickerProps) {
  const { t } = useTranslation();
  const { eventId, onPick } = pickerProps;
  const savedPlaces = useSavedPlaces(eventId).slice(0, MAX_SUGGESTIONS);
  const suggestedPlaces = useMemo(() => listSuggestedPlaces(eventId), [eventId]);
  return (
    <>
      <MyLocationButton onPick={onPick} />
      <ResultSection
        title={t('search.section.saved')}
        rows={savedPlaces.map((place) => ({ place }))}
        {...pickerProps}
      />
      <ResultSection
        title={t('search.section.suggested')}
        rows={suggestedPlaces.map((place) => ({ place }))}
        {...pickerProps}
      />
    </>
  );
}
