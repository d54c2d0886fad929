import Bell from 'lucide-react-native/icons/bell';
import { Image } from 'react-native';

import appIcon from '../../assets/icon.png';
import { RADII, SKY_COLORS, SPACING } from '../../constants/theme';
import type { Observation } from '../../services/places/observation';
import { getSuggestedChoices } from '../../services/reminders/reminderChoices';
import { createReminderNotification } from '../../services/reminders/reminderNotifications';
import type { PlannedReminder } from '../../services/reminders/reminderPlan';
import { useFormatter } from '../root/LocaleProvider';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { createThemedStyles, ThemeContext } from '../ui/theme';
import { usePlannedReminders, useReminderChoices, useUpdateReminders } from './useReminders';

interface Props {
  observation: Observation;
  reminder: PlannedReminder | undefined;
}

/** The reminder as the lock screen will show it. */
function NotificationPreview({ observation, reminder }: Props & { reminder: PlannedReminder }) {
  const styles = useStyles();
  const formatter = useFormatter();
  const { t, formatDate, formatTime } = formatter;
  const { timeMs, title, body } = createReminderNotification(formatter, observation, reminder);
  return (
    <>
      <Column accessible>
        <Text variant="caption" color="muted" isCentered>
          {t('reminders.next', { date: formatDate(timeMs, observation.utcOffsetMin, 'weekday') })}
        </Text>
        <Text variant="figureLarge" isCentered>
          {formatTime(timeMs, observation.utcOffsetMin)}
        </Text>
      </Column>
      <Row gap="md" align="flex-start" accessible style={styles.notification}>
        <Image aria-hidden source={appIcon} style={styles.appIcon} />
        <Column isFlexible>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="muted">
            {body}
          </Text>
        </Column>
      </Row>
    </>
  );
}

function Suggestion({ observation }: { observation: Observation }) {
  const { t } = useFormatter();
  const { eventId, circumstances } = observation;
  const updateReminders = useUpdateReminders(observation);
  const suggestedChoices = getSuggestedChoices(circumstances);
  const choices = { ...useReminderChoices(eventId), ...suggestedChoices };
  const count = usePlannedReminders(circumstances, choices).length;
  return (
    <>
      <Column gap="xs" align="center">
        <Icon icon={Bell} size={26} color="accent" />
        <Text variant="heading" role="heading" isCentered>
          {t('reminders.empty.title')}
        </Text>
        <Text variant="caption" color="muted" isCentered>
          {t(count > 0 ? 'reminders.empty.body' : 'reminders.empty.nothingAhead')}
        </Text>
      </Column>
      {count > 0 && (
        <Button
          label={t('reminders.empty.suggest', { count })}
          onPress={() => updateReminders(suggestedChoices)}
        />
      )}
    </>
  );
}

export function NextReminderCard({ observation, reminder }: Props) {
  const styles = useStyles();
  return (
    <ThemeContext value="night">
      <Card style={styles.card} testID="next-reminder">
        {reminder ? (
          <NotificationPreview observation={observation} reminder={reminder} />
        ) : (
          <Suggestion observation={observation} />
        )}
      </Card>
    </ThemeContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Both contents fit this height, so the switches below stay still when one is toggled.
  card: { minHeight: 208, justifyContent: 'center', backgroundColor: SKY_COLORS.twilight },
  notification: { padding: SPACING.md, borderRadius: RADII.card, backgroundColor: colors.card },
  appIcon: { width: 38, height: 38, borderRadius: 9 },
}));
