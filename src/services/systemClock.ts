import type { Clock } from './clock';

export const systemClock: Clock = {
  getNow: () => Date.now(),
  // React Native counts performance.now() from boot, not from process start.
  getUptimeMs: () => Math.round(performance.now()),
  startTimer(delayMs, callback) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};
