import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MISSION_ICONS, MISSION_NAMES } from '../../config/missions';
import { colors, radii, spacing } from '../../config/theme';
import type { Mission } from '../../domain/alarm/mission';
import { AppText } from './AppText';
import { Icon } from './Icon';

type Props = {
  missions: Mission[];
  /** Centres the chips and darkens them, for use without a card. */
  isStandalone?: boolean;
};

/** The icon and name of each mission, in order. */
export function MissionChips({
  missions,
  isStandalone = false,
}: Props): ReactNode {
  return (
    <View style={[styles.chips, isStandalone && styles.standaloneChips]}>
      {missions.map(({ type }, index) => (
        <View
          key={index}
          style={[styles.chip, isStandalone && styles.standaloneChip]}
        >
          <Icon name={MISSION_ICONS[type]} size={15} />
          <AppText variant="captionStrong">{MISSION_NAMES[type]}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    marginTop: spacing.sm,
  },
  standaloneChips: { justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
  },
  standaloneChip: { backgroundColor: colors.card },
});
