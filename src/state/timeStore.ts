import { millisecondsInMinute } from 'date-fns/constants';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '../services/clock';
import { createTimer } from './timers';

export type TimeState = {
  /** The time that screens display, accurate to the minute. */
  now: number;
  /** Updates `now` at once and at the start of each minute. */
  startUpdates(): void;
  stopUpdates(): void;
};

export function createTimeStore(clock: Clock): StoreApi<TimeState> {
  const timer = createTimer(clock);
  return createStore((set, get) => ({
    now: clock.getNow(),
    startUpdates() {
      const now = clock.getNow();
      set({ now });
      timer.start(
        millisecondsInMinute - (now % millisecondsInMinute),
        get().startUpdates,
      );
    },
    stopUpdates: timer.cancel,
  }));
}
