import { Fragment } from 'react';

import type { Observation } from '../../services/places/observation';
import type { PlannedReminder } from '../../services/reminders/reminderPlan';
import { useFormatter } from '../root/LocaleProvider';
import { Card, Divider } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

interface Props {
  observation: Observation;
  reminders: PlannedReminder[];
}

/** Every pending reminder with its delivery time, grouped by local day. */
export function ReminderSchedule({ observation: { utcOffsetMin }, reminders }: Props) {
  const { t, formatDate, formatTime } = useFormatter();
  const dates = reminders.map(({ triggerMs }) => formatDate(triggerMs, utcOffsetMin, 'weekday'));
  return (
    <Card title={t('reminders.schedule')}>
      {reminders.map(({ milestone, leadTimeMin, triggerMs }, index) => (
        <Fragment key={`${milestone.id}:${leadTimeMin}`}>
          {dates[index] !== dates[index - 1] && (
            <Row gap="md">
              <Text variant="captionStrong" color="accent">
                {dates[index]}
              </Text>
              <Column isFlexible>
                <Divider />
              </Column>
            </Row>
          )}
          <Row gap="lg" align="baseline" accessible testID="planned-reminder">
            <Column isFlexible>
              <Text>{t(`eclipse.milestone.${milestone.id}`)}</Text>
              <Text variant="caption" color="muted">
                {t('reminders.before', { leadTime: t(`reminders.leadTime.min${leadTimeMin}`) })}
              </Text>
            </Column>
            <Text variant="figure">{formatTime(triggerMs, utcOffsetMin)}</Text>
          </Row>
        </Fragment>
      ))}
    </Card>
  );
}
