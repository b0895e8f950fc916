import type { Alarm, AlarmWithMissions } from '../domain/alarm/alarm';
import { getNextOccurrence } from '../domain/alarm/nextOccurrence';
import type { FiredOccurrence } from '../domain/session/occurrence';
import type { SystemAlarm } from '../services/alarmScheduler';
import type { StoreDependencies } from './storeDependencies';

type SyncDependencies = Pick<StoreDependencies, 'alarmScheduler' | 'clock'>;

type SyncOptions = {
  canSchedule: boolean;
  volumeRamp: boolean;
  /** If false, `volumeRamp` is the default and must not replace a scheduled value. */
  areSettingsLoaded: boolean;
};

type SyncResult = {
  alarms: AlarmWithMissions[];
  /** Enabled alarms that are not known to have a matching system alarm. */
  unscheduledIds: string[];
};

export function disableAlarm(alarm: AlarmWithMissions): AlarmWithMissions {
  return { ...alarm, enabled: false, systemAlarmId: undefined };
}

/** Replaces the system alarm of `alarm`, and returns `alarm` with the new id. */
export async function scheduleAlarm(
  { alarmScheduler, clock }: SyncDependencies,
  alarm: AlarmWithMissions,
  volumeRamp: boolean,
): Promise<AlarmWithMissions> {
  const { id, hour, minute, repeatDays, soundId, label } = alarm;
  const systemAlarmId = await alarmScheduler.schedule(
    {
      id,
      hour,
      minute,
      repeatDays,
      soundId,
      volumeRamp,
      ...(label && { label }),
    },
    getNextOccurrence(alarm, new Date(clock.getNow())),
  );
  return { ...alarm, enabled: true, systemAlarmId };
}

function isFiredOneTimeAlarm(
  alarm: Alarm,
  systemAlarm: SystemAlarm | undefined,
  occurrences: FiredOccurrence[],
): boolean {
  if (alarm.repeatDays.length > 0) return false;
  const dueAt = getNextOccurrence(alarm, new Date(alarm.updatedAt)).getTime();
  return occurrences.some(
    ({ systemAlarmId, alarmId, scheduledAt }) =>
      systemAlarmId === alarm.systemAlarmId ||
      // The stored systemAlarmId is stale if the write after a sync was lost.
      (!systemAlarm && alarmId === alarm.id && scheduledAt === dueAt),
  );
}

/**
 * Disables the one-time alarms that have fired. If `canSchedule`, also gives
 * each enabled alarm exactly one system alarm and cancels all others. An alarm
 * that needs no change keeps its object identity.
 */
export async function syncSystemAlarms(
  dependencies: SyncDependencies,
  storedAlarms: AlarmWithMissions[],
  { canSchedule, volumeRamp, areSettingsLoaded }: SyncOptions,
): Promise<SyncResult> {
  const { alarmScheduler } = dependencies;
  // In this order, a one-time alarm that fires between the two calls is still
  // seen as fired, and not as lost.
  const systemAlarms = canSchedule
    ? await alarmScheduler.rescheduleAll().catch(() => [])
    : [];
  const occurrences = await alarmScheduler.getFiredOccurrences();
  const unscheduledIds: string[] = [];

  function markUnscheduled(alarm: AlarmWithMissions): AlarmWithMissions {
    unscheduledIds.push(alarm.id);
    return alarm;
  }

  async function syncAlarm(
    alarm: AlarmWithMissions,
  ): Promise<AlarmWithMissions> {
    if (!alarm.enabled) return alarm;
    // Every edit schedules a new system alarm, so equal ids imply equal fields.
    const systemAlarm = systemAlarms.find(
      ({ systemAlarmId }) => systemAlarmId === alarm.systemAlarmId,
    );
    if (isFiredOneTimeAlarm(alarm, systemAlarm, occurrences)) {
      return disableAlarm(alarm);
    }
    if (!canSchedule) return markUnscheduled(alarm);
    if (
      systemAlarm &&
      (!areSettingsLoaded || systemAlarm.volumeRamp === volumeRamp)
    ) {
      return alarm;
    }
    return scheduleAlarm(dependencies, alarm, volumeRamp).catch(() =>
      markUnscheduled(alarm),
    );
  }

  const alarms = await Promise.all(storedAlarms.map(syncAlarm));
  const orphans = systemAlarms.filter(
    ({ id }) => !alarms.some((alarm) => alarm.id === id && alarm.enabled),
  );
  // The next sync retries a cancellation that fails.
  await Promise.allSettled(
    orphans.map(({ systemAlarmId }) => alarmScheduler.cancel(systemAlarmId)),
  );

  return { alarms, unscheduledIds };
}
