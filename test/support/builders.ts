import {
  convertDraftToAlarm,
  createAlarmDraft,
} from '../../src/domain/alarm/alarmDraft';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';

/** Thursday 7 January 2027, 22:00 local time. */
export const EVENING = new Date(2027, 0, 7, 22, 0).getTime();
/** The first occurrence after `EVENING` of the alarm that `buildDraft` returns. */
export const ALARM_TIME = new Date(2027, 0, 8, 7, 0).getTime();

export const MATH_MISSION = { type: 'math', difficulty: 'mid', count: 3 };
export const LOGIC_MISSION = { type: 'logic', count: 3 };
export const PUSHUP_MISSION = { type: 'pushups', count: 5 };

/** A one-time alarm at 07:00 with no missions. */
export function buildDraft(overrides = {}) {
  return { ...createAlarmDraft('alarm-1', DEFAULT_SETTINGS), ...overrides };
}

export function buildAlarm(overrides = {}) {
  return convertDraftToAlarm(buildDraft(overrides), {
    createdAt: EVENING,
    updatedAt: EVENING,
  });
}
