import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { ERROR_MESSAGES } from '../../../config/errorMessages';
import {
  colors,
  MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  spacing,
  typography,
} from '../../../config/theme';
import {
  isLabelTooLong,
  type AlarmDraft,
} from '../../../domain/alarm/alarmDraft';
import { AppText } from '../../components/AppText';
import { Card, Divider } from '../../components/Card';
import { SoundPickerRow } from '../../components/SoundPickerRow';
import { ToggleRow } from '../../components/Toggle';

type Props = {
  draft: AlarmDraft;
  onChange: (changes: Partial<AlarmDraft>) => void;
};

/** The label, sound and mercy snooze of the draft. */
export function OptionsCard({ draft, onChange }: Props): ReactNode {
  return (
    <Card hasRows>
      <View style={styles.labelRow}>
        <AppText variant="label" aria-hidden>
          Label
        </AppText>
        {/* `maxLength` counts UTF-16 code units, so it could cut an emoji in half. */}
        <TextInput
          aria-label="Label"
          value={draft.label}
          onChangeText={(label) => onChange({ label })}
          placeholder="Optional"
          placeholderTextColor={colors.muted}
          selectionColor={colors.accent}
          keyboardAppearance="dark"
          enterKeyHint="done"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.labelInput}
        />
      </View>
      {isLabelTooLong(draft.label) && (
        <AppText
          role="alert"
          variant="caption"
          color="error"
          style={styles.labelError}
        >
          {ERROR_MESSAGES.labelTooLong}
        </AppText>
      )}
      <Divider />
      <SoundPickerRow
        value={draft.soundId}
        onChange={(soundId) => onChange({ soundId })}
      />
      <Divider />
      <ToggleRow
        label="Mercy snooze"
        detail="One minute, once a morning"
        isOn={draft.mercyEnabled}
        onChange={(mercyEnabled) => onChange({ mercyEnabled })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labelInput: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    color: colors.secondary,
    textAlign: 'right',
  },
  labelError: { marginBottom: spacing.sm, textAlign: 'right' },
});
