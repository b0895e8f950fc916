import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../config/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const MIN_LEADING_WIDTH = 90;

type Props = {
  icon?: IconName;
  title: string;
  detail?: string;
  /** Shown at the end of the row, or below the title if large text leaves no room. */
  children?: ReactNode;
};

/** A row of a card. */
export function ListRow({ icon, title, detail, children }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <View
        style={[styles.leading, { flexBasis: MIN_LEADING_WIDTH * fontScale }]}
      >
        {icon && (
          <View style={styles.iconTile}>
            <Icon name={icon} />
          </View>
        )}
        <View style={[styles.texts, !icon && styles.paddedTexts]}>
          <AppText variant="label">{title}</AppText>
          {detail ? (
            <AppText variant="caption" color="secondary">
              {detail}
            </AppText>
          ) : null}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.md,
    paddingVertical: 6,
  },
  leading: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  iconTile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  texts: { flex: 1 },
  paddedTexts: { paddingVertical: spacing.xs },
});
