import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { toast, Toasts } from '@backpackapp-io/react-native-toast';

import { ERROR_MESSAGES } from '../../config/errorMessages';
import { colors, radii, spacing } from '../../config/theme';
import type { ErrorCode } from '../../state/storeDependencies';
import { AppText } from './AppText';
import { Icon } from './Icon';

const SUCCESS_DURATION_MS = 2500;
const ERROR_DURATION_MS = 5000;

const TOAST_ICONS = {
  success: 'checkmark-circle',
  error: 'alert-circle',
} as const;

function showToast(
  kind: keyof typeof TOAST_ICONS,
  message: string,
  durationMs: number,
): void {
  toast(message, {
    // A toast replaces the previous one of its kind, so toasts never pile up.
    id: kind,
    duration: durationMs,
    accessabilityMessage: message,
    disableShadow: true,
    customToast: ({ width }) => (
      <View style={[styles.toast, { width, borderColor: colors[kind] }]}>
        <Icon name={TOAST_ICONS[kind]} size={24} color={kind} />
        <AppText variant="bodyStrong" style={styles.message}>
          {message}
        </AppText>
      </View>
    ),
  });
}

export function showSuccessToast(
  message: string,
  durationMs = SUCCESS_DURATION_MS,
): void {
  showToast('success', message, durationMs);
}

export function showErrorToast(code: ErrorCode): void {
  showToast('error', ERROR_MESSAGES[code], ERROR_DURATION_MS);
}

/** Displays the toasts. By default, the library would hide them while a screen reader is on. */
export function ToastHost(): ReactNode {
  return (
    <Toasts preventScreenReaderFromHiding extraInsets={{ top: -spacing.sm }} />
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    backgroundColor: colors.surface,
  },
  message: { flex: 1 },
});
