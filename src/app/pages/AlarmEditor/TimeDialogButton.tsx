import { useEffect, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import { colors } from '../../../config/theme';
import {
  formatHour,
  formatPeriod,
  formatTime,
  getTimeOfDay,
  padTwoDigits,
} from '../../../utils/formatTime';
import { Touchable } from '../../components/Touchable';
import { useDeviceCalendar } from '../../hooks/useDeviceCalendar';
import {
  selectedTimeStyle,
  TimeColumns,
  type TimeInputProps,
} from './TimeColumns';

function renderValue(text: string): ReactNode {
  return (
    <Text allowFontScaling={false} style={selectedTimeStyle}>
      {text}
    </Text>
  );
}

/** Shows the time, and opens Android's spinner dialog to change it. */
export function TimeDialogButton({
  hour,
  minute,
  onChange,
}: TimeInputProps): ReactNode {
  const { uses24HourClock } = useDeviceCalendar();

  // The dialog would otherwise stay open over the ringing screen.
  useEffect(() => () => void DateTimePickerAndroid.dismiss('time'), []);

  function openDialog(): void {
    DateTimePickerAndroid.open({
      mode: 'time',
      display: 'spinner',
      is24Hour: uses24HourClock,
      // A fixed date, because today's date may have a DST gap that would shift the time.
      value: new Date(2020, 0, 1, hour, minute),
      positiveButton: { textColor: colors.accent },
      negativeButton: { textColor: colors.accent },
      onValueChange: (_event, date) => onChange(getTimeOfDay(date)),
    });
  }

  return (
    <Touchable
      aria-label={`Time, ${formatTime({ hour, minute }, uses24HourClock)}`}
      onPress={openDialog}
      style={styles.button}
    >
      <TimeColumns
        hasSeparator
        hour={renderValue(formatHour(hour, uses24HourClock))}
        minute={renderValue(padTwoDigits(minute))}
        period={renderValue(formatPeriod(hour))}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center' },
});
