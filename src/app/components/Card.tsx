import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, spacing } from '../../config/theme';

type Props = ViewProps & {
  /** Reduces the vertical padding, for rows that have their own. */
  hasRows?: boolean;
};

/** The translucent surface that keeps text readable over the sky. */
export function Card({
  hasRows = false,
  style,
  ...viewProps
}: Props): ReactNode {
  return (
    <View style={[styles.card, hasRows && styles.rows, style]} {...viewProps} />
  );
}

/** The line between two rows of a card. */
export function Divider(): ReactNode {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  rows: { paddingVertical: spacing.xs },
  divider: { height: 1, backgroundColor: colors.border },
});
