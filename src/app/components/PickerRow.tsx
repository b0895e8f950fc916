import { useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Picker } from '@react-native-picker/picker';

import { colors, spacing, typography } from '../../config/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

type Props<Value extends string> = {
  label: string;
  value: Value;
  options: readonly Value[];
  getOptionName: (option: Value) => string;
  onChange: (value: Value) => void;
};

/**
 * A card row that opens the platform's picker. On iOS that is a wheel below the
 * row. On Android, a transparent picker covers the row and opens a dialog.
 */
export function PickerRow<Value extends string>({
  label,
  value,
  options,
  getOptionName,
  onChange,
}: Props<Value>): ReactNode {
  const pickerRef = useRef<Picker<Value>>(null);
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const usesWheel = Platform.OS === 'ios';

  function openPicker(): void {
    if (usesWheel) setIsWheelOpen(!isWheelOpen);
    // TalkBack skips a transparent view, and activates the row instead.
    else pickerRef.current?.focus();
  }

  return (
    <View>
      <Touchable
        aria-label={`${label}, ${getOptionName(value)}`}
        onPress={openPicker}
      >
        <ListRow title={label}>
          <View style={styles.value}>
            <AppText color="secondary">{getOptionName(value)}</AppText>
            <Icon
              name={isWheelOpen ? 'chevron-up' : 'chevron-down'}
              size={18}
              color="text"
            />
          </View>
        </ListRow>
      </Touchable>
      {(isWheelOpen || !usesWheel) && (
        <Picker
          ref={pickerRef}
          accessibilityLabel={label}
          prompt={label}
          selectedValue={value}
          onValueChange={(option) => onChange(option)}
          style={!usesWheel && styles.overlay}
          itemStyle={styles.wheelItem}
        >
          {options.map((option) => (
            <Picker.Item
              key={option}
              value={option}
              label={getOptionName(option)}
            />
          ))}
        </Picker>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  value: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  overlay: { position: 'absolute', width: '100%', height: '100%', opacity: 0 },
  wheelItem: { ...typography.subheading, height: 132, color: colors.text },
});
