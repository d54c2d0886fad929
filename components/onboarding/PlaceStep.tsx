import { useEventId } from '../plans/useSelection';
import { useDatabase } from '../root/appContext';
import { useFormatter } from '../root/LocaleProvider';
import { PlacePickerScreen } from '../search/PlacePickerScreen';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { StepHeader } from './StepHeader';
import { useIsKeyboardOpen } from './useIsKeyboardOpen';

/** Selecting a place completes onboarding, and the root layout then opens Home. */
export function PlaceStep() {
  const { t, formatEventDate } = useFormatter();
  const { selections } = useDatabase();
  const eventId = useEventId();
  // On a small phone, the title and the keyboard together would leave no room for results.
  const isTitleVisible = !useIsKeyboardOpen();
  const header = (
    <>
      <StepHeader stepNumber={3} />
      {isTitleVisible && (
        <Column gap="xs">
          <Text variant="display" role="heading">
            {t('onboarding.place.title')}
          </Text>
          <Text color="muted">
            {t('onboarding.place.body', { date: formatEventDate(eventId, 'long') })}
          </Text>
        </Column>
      )}
    </>
  );
  return (
    <PlacePickerScreen
      header={header}
      eventId={eventId}
      onPick={(place) => selections.put(eventId, place)}
      testID="onboarding-place-screen"
    />
  );
}
