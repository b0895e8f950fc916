import type { ClockReading } from '../domain/session/session';

export type CancelTimer = () => void;

export type Clock = {
  /** Wall-clock time in epoch milliseconds. */
  getNow(): number;
  /** Milliseconds since boot. Unaffected by changes to the wall clock. */
  getUptimeMs(): number;
  /** Calls `callback` once after `delayMs` of uptime. */
  startTimer(delayMs: number, callback: () => void): CancelTimer;
};

export function readClock(clock: Clock): ClockReading {
  return { now: clock.getNow(), uptimeMs: clock.getUptimeMs() };
}
