import { lightFormat } from 'date-fns/lightFormat';

/** Returns the local calendar date as `YYYY-MM-DD`, which sorts chronologically as a string. */
export function formatLocalDate(time: Date | number): string {
  return lightFormat(time, 'yyyy-MM-dd');
}
