import { createContext, use, useEffect, useState, type ReactNode } from 'react';

import { createReminderSync, type ReminderSync } from '../../services/reminders/reminderSync';
import { useDatabase, useServices } from '../root/appContext';

const ReminderSyncContext = createContext<ReminderSync | null>(null);

export function useReminderSync(): ReminderSync {
  const sync = use(ReminderSyncContext);
  if (!sync) throw new Error('useReminderSync must be called inside ReminderSyncProvider');
  return sync;
}

export function ReminderSyncProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const database = useDatabase();
  const [sync] = useState(() => createReminderSync(services, database));
  useEffect(() => sync.start(), [sync]);
  return <ReminderSyncContext value={sync}>{children}</ReminderSyncContext>;
}
