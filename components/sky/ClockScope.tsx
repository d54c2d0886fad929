import { useMemo, type ReactNode } from 'react';

import type { Clock } from '../../services/clock/clock';
import { AppContext, useDatabase, useServices } from '../root/appContext';

const subscribeToNothing: Clock['subscribe'] = () => () => undefined;

interface Props {
  offsetMs?: number;
  /** While false, descendants receive no ticks. */
  isTicking?: boolean;
  children: ReactNode;
}

/** Gives its descendants a shifted or silent view of the app's clock. */
export function ClockScope({ offsetMs = 0, isTicking = true, children }: Props) {
  const services = useServices();
  const database = useDatabase();
  const context = useMemo(() => {
    const clock: Clock = {
      getTimeMs: () => services.clock.getTimeMs() + offsetMs,
      subscribe: isTicking ? services.clock.subscribe : subscribeToNothing,
    };
    return { database, services: { ...services, clock } };
  }, [database, isTicking, offsetMs, services]);
  return <AppContext value={context}>{children}</AppContext>;
}
