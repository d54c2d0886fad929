import BellOff from 'lucide-react-native/icons/bell-off';

import { NotVisibleState } from '../components/eclipse/NotVisibleState';
import { PassedCard } from '../components/eclipse/PassedCard';
import { useCountdownTarget } from '../components/eclipse/useCountdown';
import { useSelection } from '../components/plans/useSelection';
import { PhaseChoices } from '../components/reminders/PhaseChoices';
import { ReminderPlanner } from '../components/reminders/ReminderPlanner';
import { useFormatter } from '../components/root/LocaleProvider';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { joinDetails } from '../services/i18n/formatter';

export default function RemindersRoute() {
  const { t, formatPlaceName, formatUtcOffset } = useFormatter();
  const observation = useSelection();
  const countdownTarget = useCountdownTarget(observation.circumstances);
  const subtitle = joinDetails(
    formatPlaceName(observation.place),
    t('eclipse.localTime', { offset: formatUtcOffset(observation.utcOffsetMin) }),
  );
  return (
    <Screen
      header={<ScreenHeader hasBackButton title={t('reminders.title')} subtitle={subtitle} />}
      testID="reminders-screen"
    >
      {countdownTarget === 'notVisible' && (
        <NotVisibleState icon={BellOff} body={t('reminders.notVisible')} />
      )}
      {countdownTarget === 'passed' && (
        <>
          <PassedCard eventId={observation.eventId} />
          {observation.circumstances.status !== 'none' && (
            <PhaseChoices observation={observation} reminders={[]} />
          )}
        </>
      )}
      {typeof countdownTarget === 'object' && <ReminderPlanner observation={observation} />}
    </Screen>
  );
}
