import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../config/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
};

/** Asks before a destructive action. It is visible while it is mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}: Props): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onCancel}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.content}>
        <Card style={styles.dialog}>
          <AppText variant="heading" role="heading" isCentered>
            {title}
          </AppText>
          <AppText color="secondary" isCentered style={styles.message}>
            {message}
          </AppText>
          <Button
            variant="destructive"
            label={confirmLabel}
            onPress={onConfirm}
          />
          <Button variant="secondary" label={cancelLabel} onPress={onCancel} />
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: 64,
  },
  dialog: {
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  message: { marginBottom: spacing.sm },
});
