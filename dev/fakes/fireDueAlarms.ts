// The rules that the native modules apply without JavaScript.

import { getNextOccurrence } from '../../src/domain/alarm/nextOccurrence';
import type { FiredOccurrence } from '../../src/domain/session/occurrence';
import {
  BACKUP_DELAY_MS,
  SESSION_TIMEOUT_MS,
} from '../../src/domain/session/timing';
import type { DeviceState, PrimaryAlarm } from './deviceState';

export function isOccurrenceLive(
  { stoppedAt, rangAt }: FiredOccurrence,
  now: number,
): boolean {
  return stoppedAt === undefined && now - rangAt < SESSION_TIMEOUT_MS;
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

function updateBackupAlarm(state: DeviceState, now: number): DeviceState {
  if (
    !state.occurrences.some((occurrence) => isOccurrenceLive(occurrence, now))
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
  return updateBackupAlarm(state, now);
}
