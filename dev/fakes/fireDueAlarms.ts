// The rules that the native modules apply without JavaScript.

import { getNextOccurrence } from '../../src/domain/alarm/nextOccurrence';
import type { FiredOccurrence } from '../../src/domain/session/occurrence';
import { BACKUP_DELAY_MS, hasTimedOut } from '../../src/domain/session/timing';
import { canScheduleAlarms } from '../../src/services/alarmScheduler';
import type { DeviceState, PrimaryAlarm } from './deviceState';

export function getLiveOccurrences({
  occurrences,
  timedOutOccurrenceIds,
}: DeviceState): FiredOccurrence[] {
  return occurrences.filter(
    ({ id, stoppedAt }) =>
      stoppedAt === undefined && !timedOutOccurrenceIds.includes(id),
  );
}

export function moveToNextOccurrence(
  alarm: PrimaryAlarm,
  after: number,
): PrimaryAlarm {
  return {
    ...alarm,
    fireAt: getNextOccurrence(alarm, new Date(after)).getTime(),
  };
}

export function findNextPrimaryAlarm({
  primaryAlarms,
}: DeviceState): PrimaryAlarm | undefined {
  return [...primaryAlarms].sort((a, b) => a.fireAt - b.fireAt)[0];
}

function firePrimaryAlarm(
  state: DeviceState,
  alarm: PrimaryAlarm,
): DeviceState {
  const { id: alarmId, systemAlarmId, fireAt, repeatDays } = alarm;
  const id = `${alarmId}@${fireAt}`;
  const hasAlreadyFired = state.firedOccurrenceIds.includes(id);

  const primaryAlarms = state.primaryAlarms.filter((item) => item !== alarm);
  if (repeatDays.length > 0 || hasAlreadyFired) {
    primaryAlarms.push(moveToNextOccurrence(alarm, fireAt));
  }
  if (hasAlreadyFired) return { ...state, primaryAlarms };
  return {
    ...state,
    primaryAlarms,
    occurrences: [
      ...state.occurrences,
      { id, alarmId, systemAlarmId, scheduledAt: fireAt, rangAt: fireAt },
    ],
    firedOccurrenceIds: [...state.firedOccurrenceIds, id],
    backupFireAt: fireAt + BACKUP_DELAY_MS,
  };
}

function applyTimeouts(state: DeviceState, now: number): DeviceState {
  const timedOutIds = getLiveOccurrences(state)
    .filter(({ rangAt }) => hasTimedOut(rangAt, now))
    .map(({ id }) => id);
  return {
    ...state,
    timedOutOccurrenceIds: [...state.timedOutOccurrenceIds, ...timedOutIds],
  };
}

function updateBackupAlarm(state: DeviceState, now: number): DeviceState {
  if (
    getLiveOccurrences(state).length === 0 ||
    !canScheduleAlarms(state.permissionStatus)
  ) {
    return { ...state, backupFireAt: undefined };
  }
  const { backupFireAt = now + BACKUP_DELAY_MS, backupFireCount } = state;
  return backupFireAt > now
    ? { ...state, backupFireAt }
    : {
        ...state,
        backupFireAt: now + BACKUP_DELAY_MS,
        backupFireCount: backupFireCount + 1,
      };
}

/** Fires every primary alarm that is due at `now`, in order, and then the backup alarm. */
export function fireDueAlarms(
  initialState: DeviceState,
  now: number,
): DeviceState {
  let state = initialState;
  let alarm = findNextPrimaryAlarm(state);
  while (alarm && alarm.fireAt <= now) {
    state = firePrimaryAlarm(state, alarm);
    alarm = findNextPrimaryAlarm(state);
  }
  return updateBackupAlarm(applyTimeouts(state, now), now);
}
