import type { CancelTimer, Clock } from '../services/clock';

type Timer = {
  /** Replaces the pending callback, if there is one. */
  start(delayMs: number, callback: () => void): void;
  cancel(): void;
};

type Countdown = { start(durationMs: number): void; cancel(): void };

export function createTimer(clock: Clock): Timer {
  let cancelPending: CancelTimer | undefined;
  return {
    start(delayMs, callback) {
      cancelPending?.();
      cancelPending = clock.startTimer(delayMs, callback);
    },
    cancel: () => cancelPending?.(),
  };
}

/** Calls `onTick` with the remaining seconds, rounded up, at the start and whenever they change. */
export function createCountdown(
  clock: Clock,
  onTick: (remainingSec: number) => void,
): Countdown {
  const timer = createTimer(clock);

  function emitTick(endUptimeMs: number): void {
    const remainingMs = Math.max(0, endUptimeMs - clock.getUptimeMs());
    const remainingSec = Math.ceil(remainingMs / 1000);
    timer.cancel();
    if (remainingMs > 0) {
      timer.start(remainingMs - (remainingSec - 1) * 1000, () =>
        emitTick(endUptimeMs),
      );
    }
    onTick(remainingSec);
  }

  return {
    start: (durationMs) => emitTick(clock.getUptimeMs() + durationMs),
    cancel: timer.cancel,
  };
}
