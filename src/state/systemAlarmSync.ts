import type { Alarm, AlarmWithMissions } from '../domain/alarm/alarm';
import { getNextOccurrence } from '../domain/alarm/nextOccurrence';
import type { FiredOccurrence } from '../domain/session/occurrence';
import type { SystemAlarm } from '../services/alarmScheduler';
import type { StoreDependencies } from './storeDependencies';

type SyncDependencies = Pick<StoreDependencies, 'alarmScheduler' | 'clock'>;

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
  occurrences: FiredOccurrence[],
): boolean {
  return (
    alarm.repeatDays.length === 0 &&
    occurrences.some(
      ({ systemAlarmId }) => systemAlarmId === alarm.systemAlarmId,
    )
  );
}

function isUpToDate(
  systemAlarm: SystemAlarm,
  alarm: Alarm,
  volumeRamp: boolean,
): boolean {
  // Every edit schedules a new system alarm, so equal ids imply equal fields.
  return (
    systemAlarm.systemAlarmId === alarm.systemAlarmId &&
    systemAlarm.volumeRamp === volumeRamp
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
  { canSchedule, volumeRamp }: { canSchedule: boolean; volumeRamp: boolean },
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
    if (isFiredOneTimeAlarm(alarm, occurrences)) return disableAlarm(alarm);
    if (!canSchedule) return markUnscheduled(alarm);
    if (systemAlarms.some((item) => isUpToDate(item, alarm, volumeRamp)))
      return alarm;
    return scheduleAlarm(dependencies, alarm, volumeRamp).catch(() =>
      markUnscheduled(alarm),
    );
  }

  const orphans = systemAlarms.filter(
    ({ id }) => !storedAlarms.some((alarm) => alarm.id === id && alarm.enabled),
  );
  // The next sync retries a cancellation that fails.
  await Promise.allSettled(
    orphans.map(({ systemAlarmId }) => alarmScheduler.cancel(systemAlarmId)),
  );

  const alarms = await Promise.all(storedAlarms.map(syncAlarm));
  return { alarms, unscheduledIds };
}
