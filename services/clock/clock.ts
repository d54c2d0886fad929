export interface Clock {
  /** UTC epoch milliseconds. Not monotonic: the user or the network can change it. */
  getTimeMs: () => number;
  /** Calls `listener` several times a second and on return to the foreground. */
  subscribe: (listener: () => void) => () => void;
}
