import {
  isSessionActive,
  type ClockReading,
  type OpenSession,
} from './session';
import { MERCY_SNOOZE_MS } from './timing';

export function canSnooze(session: OpenSession): boolean {
  return (
    isSessionActive(session) && session.alarm.mercyEnabled && !session.mercyUsed
  );
}

export function startSnooze(
  session: OpenSession,
  snoozeStart: ClockReading,
): OpenSession {
  return canSnooze(session)
    ? { ...session, state: 'snoozed', mercyUsed: true, snoozeStart }
    : session;
}

export function endSnooze(session: OpenSession): OpenSession {
  return session.state === 'snoozed'
    ? { ...session, state: 'ringing', snoozeStart: undefined }
    : session;
}

/**
 * Uses whichever clock has advanced further, so a clock change can shorten the
 * snooze but not extend it. A clock that reads earlier than at the start (set
 * back, or reset by a reboot) ends it.
 */
export function getSnoozeRemainingMs(
  { snoozeStart }: OpenSession,
  time: ClockReading,
): number {
  if (!snoozeStart) return 0;
  const wallElapsedMs = time.now - snoozeStart.now;
  const uptimeElapsedMs = time.uptimeMs - snoozeStart.uptimeMs;
  if (wallElapsedMs < 0 || uptimeElapsedMs < 0) return 0;
  return Math.max(
    0,
    MERCY_SNOOZE_MS - Math.max(wallElapsedMs, uptimeElapsedMs),
  );
}
