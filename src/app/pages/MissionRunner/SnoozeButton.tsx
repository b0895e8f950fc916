import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../../config/theme';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';

type Props = { onPress: () => void };

/** The compact mercy snooze button of the mission header. */
export function SnoozeButton({ onPress }: Props): ReactNode {
  return (
    <Touchable
      aria-label="Mercy snooze, 1 minute"
      onPress={onPress}
      style={styles.target}
    >
      <View style={styles.pill}>
        <Icon name="moon" size={14} />
        <AppText variant="captionStrong">Snooze</AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.surface,
  },
});
