import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Picker } from '@react-native-picker/picker';

import { MIN_TOUCH_SIZE } from '../../../config/theme';
import type { TimeOfDay } from '../../../domain/alarm/alarm';
import { createRange } from '../../../domain/arrays';
import {
  formatHour,
  formatPeriod,
  formatTime,
  padTwoDigits,
} from '../../../utils/formatTime';
import { useDeviceCalendar } from '../../hooks/useDeviceCalendar';
import {
  selectedTimeStyle,
  TimeColumns,
  type TimeInputProps,
} from './TimeColumns';

export const TIME_WHEEL_HEIGHT = 140;

type WheelProps = {
  label: string;
  value: number;
  options: number[];
  formatOption: (option: number) => string;
  onChange: (value: number) => void;
};

function Wheel({
  label,
  value,
  options,
  formatOption,
  onChange,
}: WheelProps): ReactNode {
  return (
    <Picker
      accessibilityLabel={label}
      selectedValue={String(value)}
      onValueChange={(option) => onChange(Number(option))}
      style={styles.wheel}
      itemStyle={styles.item}
    >
      {options.map((option) => (
        <Picker.Item
          key={option}
          value={String(option)}
          label={formatOption(option)}
        />
      ))}
    </Picker>
  );
}

/** The hour, minute and AM/PM wheels. */
export function TimeWheels({
  hour,
  minute,
  onChange,
}: TimeInputProps): ReactNode {
  const { uses24HourClock } = useDeviceCalendar();
  const hourCount = uses24HourClock ? 24 : 12;
  const hourInPeriod = hour % hourCount;
  const periodStartHour = hour - hourInPeriod;

  function changeTime(changes: Partial<TimeOfDay>): void {
    onChange(changes);
    // VoiceOver does not read the wheels' labels.
    AccessibilityInfo.announceForAccessibility(
      formatTime({ hour, minute, ...changes }, uses24HourClock),
    );
  }

  return (
    <TimeColumns
      hasSeparator
      hour={
        <Wheel
          label="Hour"
          value={hourInPeriod}
          options={createRange(hourCount)}
          formatOption={(option) => formatHour(option, uses24HourClock)}
          onChange={(value) => changeTime({ hour: periodStartHour + value })}
        />
      }
      minute={
        <Wheel
          label="Minute"
          value={minute}
          options={createRange(60)}
          formatOption={padTwoDigits}
          onChange={(value) => changeTime({ minute: value })}
        />
      }
      period={
        <Wheel
          label="AM or PM"
          value={periodStartHour}
          options={[0, 12]}
          formatOption={formatPeriod}
          onChange={(value) => changeTime({ hour: value + hourInPeriod })}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  wheel: {
    ...selectedTimeStyle,
    minHeight: MIN_TOUCH_SIZE,
    borderWidth: 0,
    backgroundColor: 'transparent',
  },
  // The negative margin cancels the margin that UIKit adds inside a wheel.
  item: {
    ...selectedTimeStyle,
    height: TIME_WHEEL_HEIGHT,
    marginHorizontal: -9,
  },
});
