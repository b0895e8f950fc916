import type { Alarm } from '../domain/alarm/alarm';
import type { FiredOccurrence } from '../domain/session/occurrence';

/**
 * The most important missing permission, or `granted`.
 *
 * - `undetermined` (iOS only) and `denied`: no alarm can be scheduled.
 * - `notificationsDenied` and `fullScreenDenied` (Android only): alarms sound,
 *   but do not appear on the lock screen.
 */
export type PermissionStatus =
  | 'granted'
  | 'undetermined'
  | 'denied'
  | 'notificationsDenied'
  | 'fullScreenDenied';

export function canScheduleAlarms(status: PermissionStatus): boolean {
  return status !== 'undetermined' && status !== 'denied';
}

/** Everything that the native side needs to ring without JavaScript. */
export type AlarmDefinition = Pick<
  Alarm,
  'id' | 'hour' | 'minute' | 'repeatDays' | 'soundId' | 'label'
> & { volumeRamp: boolean };

/** A registered primary alarm. Native storage is readable before the first unlock, so it holds no label. */
export type SystemAlarm = Omit<AlarmDefinition, 'label'> & {
  systemAlarmId: string;
};

/**
 * The operating system's alarm framework.
 *
 * When a primary alarm fires, the native side records an occurrence, then
 * removes a one-time alarm or schedules the next occurrence of a repeating one.
 * An occurrence is live until it is stopped or acknowledged, or until
 * `SESSION_TIMEOUT_MS` after its `rangAt`. One backup alarm exists while any
 * occurrence is live, and none otherwise.
 */
export type AlarmScheduler = {
  /**
   * Replaces the primary alarm of `alarm.id` and returns a new system alarm id,
   * which stays valid across repeats. A rejection leaves the previous primary
   * alarm in place.
   */
  schedule(alarm: AlarmDefinition, fireAt: Date): Promise<string>;

  /** Removes a primary alarm. Needs no permission, and ignores an unknown id. */
  cancel(systemAlarmId: string): Promise<void>;

  /**
   * Registers every primary alarm again for the current clock and time zone,
   * and returns those that are registered. Rejects without permission.
   */
  rescheduleAll(): Promise<SystemAlarm[]>;

  /**
   * Moves the backup alarm to `delayMs` from now (default `BACKUP_DELAY_MS`).
   * Does nothing unless the occurrence `sessionId` is live.
   */
  pushBackup(sessionId: string, delayMs?: number): Promise<void>;

  getPermissionStatus(): Promise<PermissionStatus>;

  /** Shows the system prompt, if there is one, and returns the resulting status. */
  requestPermission(): Promise<PermissionStatus>;

  /** Opens the system settings screen for the missing permission. */
  openPermissionSettings(): Promise<void>;

  /** Returns the unacknowledged occurrences in firing order. Needs no permission. */
  getFiredOccurrences(): Promise<FiredOccurrence[]>;

  /**
   * Calls `listener` when a primary or backup alarm fires, and returns the
   * function that removes it. Events can be lost or duplicated.
   */
  addAlarmFiredListener(listener: () => void): () => void;

  /** Deletes the record of an occurrence. Ignores an unknown id. */
  acknowledgeOccurrence(occurrenceId: string): Promise<void>;
};
