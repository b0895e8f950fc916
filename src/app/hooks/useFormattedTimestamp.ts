import {
  formatRelativeDay,
  formatTime,
  getTimeOfDay,
} from '../../utils/formatTime';
import { useNow } from '../context/RuntimeContext';
import { useDeviceCalendar } from './useDeviceCalendar';

type FormattedTimestamp = { day: string; time: string };

/** Returns `timestamp` as a day relative to now and a time in the device's format. */
export function useFormattedTimestamp(timestamp: number): FormattedTimestamp {
  const now = useNow();
  const { uses24HourClock } = useDeviceCalendar();
  return {
    day: formatRelativeDay(timestamp, now),
    time: formatTime(getTimeOfDay(timestamp), uses24HourClock),
  };
}
