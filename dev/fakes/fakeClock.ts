import type { Clock } from '../../src/services/clock';
import type { DeviceStore } from './deviceState';

export type FakeClock = Clock & {
  /** Skips time, as if the process had been suspended. Each overdue timer fires once. */
  skipTime(durationMs: number): void;
};

type PendingTimer = {
  dueUptimeMs: number;
  fire: () => void;
  timeoutId?: ReturnType<typeof setTimeout>;
};

/** Runs on the real clock, plus the offsets in `store`. */
export function createFakeClock(store: DeviceStore): FakeClock {
  const timers = new Set<PendingTimer>();

  function getUptimeMs(): number {
    return Date.now() + store.getState().skippedMs;
  }

  function armTimer(timer: PendingTimer): void {
    clearTimeout(timer.timeoutId);
    timer.timeoutId = setTimeout(
      timer.fire,
      Math.max(0, timer.dueUptimeMs - getUptimeMs()),
    );
  }

  return {
    getUptimeMs,
    getNow: () => getUptimeMs() + store.getState().wallClockOffsetMs,

    startTimer(delayMs, callback) {
      const timer: PendingTimer = {
        dueUptimeMs: getUptimeMs() + delayMs,
        fire() {
          timers.delete(timer);
          callback();
        },
      };
      timers.add(timer);
      armTimer(timer);
      return () => {
        timers.delete(timer);
        clearTimeout(timer.timeoutId);
      };
    },

    skipTime(durationMs) {
      store.setState({ skippedMs: store.getState().skippedMs + durationMs });
      [...timers]
        .sort((a, b) => a.dueUptimeMs - b.dueUptimeMs)
        .forEach(armTimer);
    },
  };
}
