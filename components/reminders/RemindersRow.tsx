import { useRouter } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { Observation } from '../../services/places/observation';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { useReminderSync } from './ReminderSyncProvider';
import { usePlannedReminders, useReminderChoices } from './useReminders';

/** A row for a `<Card padding="list">` that says how many reminders are set and opens them. */
export function RemindersRow({ observation }: { observation: Observation }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { permission, hasFailed } = useStore(useReminderSync().status);
  const choices = useReminderChoices(observation.eventId);
  const count = usePlannedReminders(observation.circumstances, choices).length;

  function getSummary() {
    if (count === 0) return { icon: Bell, detail: t('reminders.noneSet') };
    if (permission === 'denied' || permission === 'undetermined')
      return { icon: BellOff, detail: t('reminders.blocked.title') };
    if (hasFailed) return { icon: BellOff, detail: t('reminders.failed.title') };
    return { icon: BellRing, detail: t('reminders.setCount', { count }) };
  }

  const { icon, detail } = getSummary();
  return (
    <ListRow
      title={t('reminders.title')}
      detail={detail}
      leading={<IconTile icon={icon} />}
      onPress={() => router.navigate('/reminders')}
      testID="reminders-row"
    />
  );
}
