import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../../config/theme';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';

type Props = {
  label: string;
  value: number;
  range: { min: number; max: number };
  onChange: (value: number) => void;
};

/** A number between a minus and a plus button. */
export function StepperRow({
  label,
  value,
  range,
  onChange,
}: Props): ReactNode {
  function changeValue(nextValue: number): void {
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(String(nextValue));
  }

  return (
    <ListRow title={label}>
      <View style={styles.stepper}>
        <IconButton
          icon="remove"
          label={`Fewer ${label.toLowerCase()}`}
          isDisabled={value <= range.min}
          onPress={() => changeValue(value - 1)}
          style={styles.button}
        />
        <AppText variant="heading" isCentered style={styles.value}>
          {value}
        </AppText>
        <IconButton
          icon="add"
          label={`More ${label.toLowerCase()}`}
          isDisabled={value >= range.max}
          onPress={() => changeValue(value + 1)}
          style={styles.button}
        />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  button: { borderRadius: radii.control, backgroundColor: colors.fill },
  value: { minWidth: 36 },
});
