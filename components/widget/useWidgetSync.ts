import { useEffect } from 'react';
import { AppState } from 'react-native';

import { startWidgetSync } from '../../services/widget/widgetSync';
import { useDatabase, useServices } from '../root/appContext';

/** Keeps the home-screen widget's timeline current. It never re-renders its caller. */
export function useWidgetSync(): void {
  const services = useServices();
  const database = useDatabase();
  useEffect(() => {
    const sync = startWidgetSync(services, database);
    // Timers stop in the background, so a pending change is written on leaving the app too.
    const subscription = AppState.addEventListener('change', sync.flush);
    return () => {
      subscription.remove();
      sync.stop();
    };
  }, [services, database]);
}
