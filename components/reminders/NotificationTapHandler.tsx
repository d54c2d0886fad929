import { useRouter } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '../root/appContext';

/** Opens Sky when a notification is tapped. Must be mounted after the root navigator. */
export function NotificationTapHandler() {
  const router = useRouter();
  const { notifications } = useServices();
  useEffect(
    () =>
      notifications.subscribeToTaps(() => {
        if (router.canDismiss()) router.dismissAll();
        router.navigate('/sky');
      }),
    [notifications, router],
  );
  return null;
}
