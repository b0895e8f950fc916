import { createRange, getItem } from '../domain/arrays';

const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

/** Keyed by the sorted weekday numbers. */
const REPEAT_PATTERN_NAMES: Record<string, string> = {
  '': 'Once',
  '0,6': 'Weekends',
  '1,2,3,4,5': 'Weekdays',
  '0,1,2,3,4,5,6': 'Every day',
};

export function getWeekdayName(weekday: number): string {
  return getItem(WEEKDAY_NAMES, weekday);
}

export function listWeekdays(firstWeekday: number): number[] {
  return createRange(7).map((offset) => (firstWeekday + offset) % 7);
}

export function formatRepeatDays(
  repeatDays: number[],
  firstWeekday: number,
): string {
  return (
    REPEAT_PATTERN_NAMES[[...repeatDays].sort().join(',')] ??
    listWeekdays(firstWeekday)
      .filter((weekday) => repeatDays.includes(weekday))
      .map((weekday) => getWeekdayName(weekday).slice(0, 3))
      .join(', ')
  );
}
