import type { Alarm } from './alarm';

/**
 * Returns the first time strictly after `now` at which the alarm is due, in
 * local wall time. The `Date` constructor shifts a time in a DST gap forward
 * and resolves a repeated time to its first instant.
 */
export function getNextOccurrence(
  alarm: Pick<Alarm, 'hour' | 'minute' | 'repeatDays'>,
  now: Date,
): Date {
  const { hour, minute, repeatDays } = alarm;
  for (let dayOffset = 0; dayOffset <= 7; dayOffset++) {
    const weekday = (now.getDay() + dayOffset) % 7;
    const candidate = new Date(
      now.getFullYear(),
      now.getMonth(),
      now.getDate() + dayOffset,
      hour,
      minute,
    );
    const isDueOnDay = repeatDays.length === 0 || repeatDays.includes(weekday);
    if (isDueOnDay && candidate > now) return candidate;
  }
  throw new RangeError(`repeatDays [${repeatDays}] has no value in 0..6`);
}

/** Returns the alarm that is due first, whether or not it is enabled. */
export function findNextAlarm<Item extends Alarm>(
  alarms: Item[],
  now: Date,
): Item | undefined {
  const getDueTime = (alarm: Alarm): number =>
    getNextOccurrence(alarm, now).getTime();
  return [...alarms].sort((a, b) => getDueTime(a) - getDueTime(b))[0];
}
