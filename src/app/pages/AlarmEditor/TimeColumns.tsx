import type { ReactNode } from 'react';
import { Platform, StyleSheet, Text, View, type TextStyle } from 'react-native';

import { colors, fonts } from '../../../config/theme';
import type { TimeOfDay } from '../../../domain/alarm/alarm';
import { useDeviceCalendar } from '../../hooks/useDeviceCalendar';

export type TimeInputProps = TimeOfDay & {
  onChange: (changes: Partial<TimeOfDay>) => void;
};

export const selectedTimeStyle: TextStyle = {
  color: colors.text,
  fontFamily: fonts.extraBold,
  // The iOS wheel truncates a label that comes within 20 points of its edges.
  fontSize: Platform.OS === 'ios' ? 23 : 30,
  textAlign: 'center',
};

type Props = {
  hour: ReactNode;
  minute: ReactNode;
  period?: ReactNode;
  hasSeparator?: boolean;
};

/** Aligns one row of the time field. The AM/PM column exists only on a 12-hour device. */
export function TimeColumns({
  hour,
  minute,
  period,
  hasSeparator = false,
}: Props): ReactNode {
  const { uses24HourClock } = useDeviceCalendar();
  return (
    <View style={styles.row}>
      <View style={styles.column}>{hour}</View>
      <View style={styles.separator} aria-hidden>
        {hasSeparator && (
          <Text allowFontScaling={false} style={selectedTimeStyle}>
            :
          </Text>
        )}
      </View>
      <View style={styles.column}>{minute}</View>
      {!uses24HourClock && <View style={styles.column}>{period}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  column: { flex: 1, maxWidth: Platform.OS === 'ios' ? 100 : 80 },
  separator: { width: 12 },
});
