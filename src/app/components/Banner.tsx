import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../config/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

type Props = {
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
};

/** A problem that the user must fix. It cannot be dismissed. */
export function Banner({
  title,
  message,
  actionLabel,
  onAction,
}: Props): ReactNode {
  return (
    <View role="alert" style={styles.banner}>
      <View style={styles.header}>
        <Icon name="warning" color="dark" />
        <AppText variant="label" color="dark" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText color="dark">{message}</AppText>
      <Button variant="dark" label={actionLabel} onPress={onAction} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.banner,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
