import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { LEAD_TIMES_MIN } from '../../constants/reminders';
import { SPACING } from '../../constants/theme';
import { joinDetails } from '../../services/i18n/formatter';
import type { Observation } from '../../services/places/observation';
import { toggleLeadTime } from '../../services/reminders/reminderChoices';
import {
  listReminderMilestones,
  type PlannedReminder,
  type ReminderMilestone,
} from '../../services/reminders/reminderPlan';
import { MilestoneGlyph } from '../eclipse/MilestoneGlyph';
import { useFormatter } from '../root/LocaleProvider';
import { useClockValue } from '../root/useClockValue';
import { Card, Divider } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Column, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';
import { useReminderChoices, useUpdateReminders } from './useReminders';

interface Props {
  observation: Observation;
  reminders: PlannedReminder[];
}

function PhaseRow({ observation, reminders, milestone }: Props & { milestone: ReminderMilestone }) {
  const { t, formatTime } = useFormatter();
  const { id: phase, timeMs, isVisible } = milestone;
  const choice = useReminderChoices(observation.eventId)[phase];
  const updateReminders = useUpdateReminders(observation);
  const hasPassed = useClockValue((nowMs) => nowMs >= timeMs);

  const title = t(`eclipse.milestone.${phase}`);
  const time = formatTime(timeMs, observation.utcOffsetMin, 'second');
  const glyph = <MilestoneGlyph observation={observation} milestone={milestone} />;
  if (!isVisible || hasPassed) {
    const reason = t(isVisible ? 'reminders.phasePassed' : 'eclipse.belowHorizon');
    return <ListRow title={title} detail={joinDetails(time, reason)} leading={glyph} />;
  }

  const pendingCount = reminders.filter((reminder) => reminder.milestone.id === phase).length;
  return (
    <>
      <SwitchRow
        title={title}
        detail={time}
        leading={glyph}
        value={choice.isEnabled}
        onChange={(isEnabled) => updateReminders({ [phase]: { ...choice, isEnabled } })}
      />
      {choice.isEnabled && (
        <Column gap="xs" style={styles.leadTimes}>
          <Text variant="footnote" color="muted">
            {t('reminders.howEarly')}
          </Text>
          <Row isWrapping gap="xs" role="group" aria-label={title}>
            {LEAD_TIMES_MIN.map((leadTimeMin) => (
              <Chip
                key={leadTimeMin}
                role="checkbox"
                isFlexible
                label={t(`reminders.leadTime.min${leadTimeMin}`)}
                spokenLabel={t('reminders.before', {
                  leadTime: t(`reminders.leadTime.min${leadTimeMin}`),
                })}
                isSelected={choice.leadTimesMin.includes(leadTimeMin)}
                onPress={() => updateReminders({ [phase]: toggleLeadTime(choice, leadTimeMin) })}
              />
            ))}
          </Row>
          {pendingCount < choice.leadTimesMin.length && (
            <Text variant="footnote" color="muted">
              {t('reminders.pastSkipped')}
            </Text>
          )}
        </Column>
      )}
    </>
  );
}

export function PhaseChoices({ observation, reminders }: Props) {
  return (
    <Card padding="list" testID="reminder-phases">
      {listReminderMilestones(observation.circumstances).map((milestone, index) => (
        <Fragment key={milestone.id}>
          {index > 0 && <Divider />}
          <PhaseRow observation={observation} reminders={reminders} milestone={milestone} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  leadTimes: { paddingBottom: SPACING.md },
});
