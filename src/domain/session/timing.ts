// The Kotlin and Swift code in modules/alarm-scheduler repeats these values,
// because it applies them without JavaScript.

export const SESSION_TIMEOUT_MS = 3 * 60 * 60 * 1000;
export const MERCY_SNOOZE_MS = 60_000;
export const BACKUP_DELAY_MS = 30_000;
export const BACKUP_PUSH_INTERVAL_MS = 20_000;
export const VOLUME_RAMP_MS = 30_000;

const RAMP_START_VOLUME = 0.3;

export function hasTimedOut(rangAt: number, now: number): boolean {
  return now - rangAt >= SESSION_TIMEOUT_MS;
}

/** Returns the player gain in 0..1. A negative `elapsedMs` (clock change) gives full volume. */
export function getRampVolume(elapsedMs: number): number {
  if (elapsedMs < 0 || elapsedMs >= VOLUME_RAMP_MS) return 1;
  return (
    RAMP_START_VOLUME + (1 - RAMP_START_VOLUME) * (elapsedMs / VOLUME_RAMP_MS)
  );
}
