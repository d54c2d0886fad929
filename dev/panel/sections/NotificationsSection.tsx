import { useStore } from 'zustand';

import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Column } from '../../../components/ui/Layout';
import { ListRow } from '../../../components/ui/ListRow';
import { Text } from '../../../components/ui/Text';
import type { LocalNotification } from '../../../services/notifications/notifications';
import { setDevClock } from '../../standIns/clock';
import { notificationStore } from '../../standIns/notifications';
import { StoreChoice } from '../StoreChoice';

interface ListProps {
  caption: string;
  notifications: LocalNotification[];
  onPress: (notification: LocalNotification) => void;
  testID: string;
}

function NotificationList({ caption, notifications, onPress, testID }: ListProps) {
  return (
    <Column testID={testID}>
      <Text variant="caption" color="muted">
        {notifications.length} {caption}
      </Text>
      {notifications.map((notification, index) => (
        <ListRow
          key={index}
          title={notification.title}
          detail={`${notification.body}\n${new Date(notification.timeMs).toISOString()}`}
          onPress={() => onPress(notification)}
        />
      ))}
    </Column>
  );
}

export default function NotificationsSection() {
  const { scheduled, delivered } = useStore(notificationStore);
  return (
    <Card title="Notifications">
      <NotificationList
        caption="delivered (press one to tap it)"
        notifications={delivered}
        onPress={() => notificationStore.setState({ hasPendingTap: true })}
        testID="delivered-notifications"
      />
      {delivered.length > 0 && (
        <Button
          variant="secondary"
          label="Clear delivered"
          onPress={() => notificationStore.setState({ delivered: [] })}
        />
      )}
      <NotificationList
        caption="scheduled (press one to move the clock to it)"
        notifications={scheduled}
        onPress={({ timeMs }) => setDevClock(timeMs)}
        testID="scheduled-notifications"
      />
      <StoreChoice store={notificationStore} field="isSchedulingFailing" values={[false, true]} />
    </Card>
  );
}
