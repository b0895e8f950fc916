import { useCalendars, Weekday } from 'expo-localization';

type DeviceCalendar = {
  uses24HourClock: boolean;
  /** 0 for Sunday. */
  firstWeekday: number;
};

export function useDeviceCalendar(): DeviceCalendar {
  const [{ uses24hourClock, firstWeekday }] = useCalendars();
  return {
    uses24HourClock: uses24hourClock ?? true,
    firstWeekday: (firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
  };
}
