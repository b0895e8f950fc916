import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { LinearGradient } from 'expo-linear-gradient';

import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../config/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'dark',
  secondary: 'text',
  dark: 'text',
  destructive: 'dark',
  disabled: 'secondary',
} as const;

type Props = {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'dark' | 'destructive';
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** A full-width button with a text label. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  isDisabled = false,
  style,
}: Props): ReactNode {
  const appearance = isDisabled ? 'disabled' : variant;
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.base, styles[appearance], style]}
    >
      {appearance === 'primary' && (
        <LinearGradient
          colors={[colors.accent, colors.accentEnd]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      <AppText
        variant={variant === 'primary' ? 'button' : 'label'}
        color={LABEL_COLORS[appearance]}
        isCentered
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    minHeight: 56,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  primary: { backgroundColor: colors.accentEnd },
  secondary: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.track,
  },
  dark: { backgroundColor: colors.dark, minHeight: MIN_TOUCH_SIZE },
  destructive: { backgroundColor: colors.error },
  disabled: { backgroundColor: colors.disabled },
});
