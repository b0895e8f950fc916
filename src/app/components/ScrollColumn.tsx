import type { ComponentPropsWithRef, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../config/theme';

/** A scrolling column of cards. It extends over the screen's padding, so that the scroll indicator is at the edge. */
export function ScrollColumn(
  props: ComponentPropsWithRef<typeof ScrollView>,
): ReactNode {
  return (
    <ScrollView
      style={scrollColumnStyles.scrollView}
      contentContainerStyle={scrollColumnStyles.content}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

export const scrollColumnStyles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.lg },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
