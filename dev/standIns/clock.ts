import type { Clock } from '../../services/clock/clock';
import { createSystemClock } from '../../services/clock/systemClock';
import { createDevStore } from '../devStore';

/** Simulated time is `simulatedMs` at real time `realMs`, and advances at `rate`. */
export const clockStore = createDevStore('clock', { simulatedMs: 0, realMs: 0, rate: 1 });

const systemClock = createSystemClock();

export const devClock: Clock = {
  getTimeMs() {
    const { simulatedMs, realMs, rate } = clockStore.getState();
    return simulatedMs + (systemClock.getTimeMs() - realMs) * rate;
  },
  subscribe(listener) {
    const unsubscribers = [systemClock.subscribe(listener), clockStore.subscribe(listener)];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  },
};

export function setDevClock(simulatedMs: number, rate = clockStore.getState().rate): void {
  clockStore.setState({ simulatedMs, realMs: systemClock.getTimeMs(), rate });
}
