import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, LIMITED_FONT_SCALE, radii } from '../../../config/theme';
import { getWeekdayName, listWeekdays } from '../../../utils/formatWeekdays';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { useDeviceCalendar } from '../../hooks/useDeviceCalendar';

type Props = { repeatDays: number[]; onChange: (repeatDays: number[]) => void };

/** Seven day chips, starting on the device's first day of the week. */
export function RepeatDayPicker({ repeatDays, onChange }: Props): ReactNode {
  const { firstWeekday } = useDeviceCalendar();
  return (
    <View style={styles.row}>
      {listWeekdays(firstWeekday).map((weekday) => {
        const name = getWeekdayName(weekday);
        const isSelected = repeatDays.includes(weekday);
        const toggledDays = isSelected
          ? repeatDays.filter((day) => day !== weekday)
          : [...repeatDays, weekday];
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={name}
            aria-checked={isSelected}
            onPress={() => onChange(toggledDays)}
            style={styles.target}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <AppText
                variant="bodyStrong"
                color={isSelected ? 'dark' : 'text'}
                maxFontSizeMultiplier={LIMITED_FONT_SCALE}
              >
                {name.charAt(0)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -2 },
  target: { flex: 1, justifyContent: 'center', paddingHorizontal: 2 },
  chip: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
  },
  selectedChip: { backgroundColor: colors.accent },
});
