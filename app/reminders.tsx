import { useRouter } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';

import { PassedCard } from '../components/eclipse/PassedCard';
import { useCountdownTarget } from '../components/eclipse/useCountdown';
import { useSelection } from '../components/plans/useSelection';
import { PhaseChoices } from '../components/reminders/PhaseChoices';
import { ReminderPlanner } from '../components/reminders/ReminderPlanner';
import { useFormatter } from '../components/root/LocaleProvider';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { joinDetails } from '../services/i18n/formatter';

export default function RemindersRoute() {
  const { t, formatPlaceName, formatUtcOffset } = useFormatter();
  const router = useRouter();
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
        <EmptyState
          icon={BellOff}
          title={t('home.notVisible.title')}
          body={t('reminders.notVisible')}
          action={{ label: t('home.notVisible.action'), onPress: () => router.navigate('/search') }}
        />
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
