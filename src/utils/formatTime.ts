import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import type { TimeOfDay } from '../domain/alarm/alarm';

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function getTimeOfDay(time: Date | number): TimeOfDay {
  const date = new Date(time);
  return { hour: date.getHours(), minute: date.getMinutes() };
}

export function formatHour(hour: number, uses24HourClock: boolean): string {
  return padTwoDigits(uses24HourClock ? hour : hour % 12 || 12);
}

export function formatPeriod(hour: number): string {
  return hour < 12 ? 'AM' : 'PM';
}

/** Returns `07:00` or `07:00 AM`. */
export function formatTime(
  { hour, minute }: TimeOfDay,
  uses24HourClock: boolean,
): string {
  const digits = `${formatHour(hour, uses24HourClock)}:${padTwoDigits(minute)}`;
  return uses24HourClock ? digits : `${digits} ${formatPeriod(hour)}`;
}

/** Returns `1:48`, or `1:01:48` from one hour. */
export function formatDuration(durationSec: number): string {
  const hours = Math.floor(durationSec / 3600);
  const minutes = Math.floor(durationSec / 60) % 60;
  const seconds = padTwoDigits(durationSec % 60);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** Returns the time until `target`, rounded up to a minute: `8 h 42 min`. */
export function formatTimeUntil(target: Date, now: number): string {
  const totalMinutes = Math.ceil(
    (target.getTime() - now) / millisecondsInMinute,
  );
  return [
    { amount: Math.floor(totalMinutes / minutesInDay), unit: 'd' },
    { amount: Math.floor(totalMinutes / 60) % 24, unit: 'h' },
    { amount: totalMinutes % 60, unit: 'min' },
  ]
    .filter(({ amount }) => amount > 0)
    .map(({ amount, unit }) => `${amount} ${unit}`)
    .join(' ');
}

export function formatRelativeDay(time: Date | number, now: number): string {
  switch (differenceInCalendarDays(time, now)) {
    case -1:
      return 'Yesterday';
    case 0:
      return 'Today';
    case 1:
      return 'Tomorrow';
    default:
      return format(time, isSameYear(time, now) ? 'EEE, MMM d' : 'MMM d, yyyy');
  }
}

export function formatGreeting(now: number): string {
  const { hour } = getTimeOfDay(now);
  if (hour < 4 || hour >= 18) return 'Good evening';
  return hour < 12 ? 'Good morning' : 'Good afternoon';
}
