import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../config/theme';

/** The short accent line below a title. */
export function TitleUnderline(): ReactNode {
  return <View style={styles.underline} />;
}

const styles = StyleSheet.create({
  underline: {
    width: 56,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
