import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MISSION_ICONS, MISSION_NAMES } from '../../../config/missions';
import { colors, radii, spacing } from '../../../config/theme';
import {
  OPTIONAL_MISSION_TYPES,
  type OptionalMissionType,
} from '../../../domain/alarm/mission';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';

/** The tiles wrap if large text leaves each less than this. */
const MIN_TILE_WIDTH = 80;

type Props = {
  value: OptionalMissionType;
  onChange: (type: OptionalMissionType) => void;
};

/** One tile for each mission type. */
export function MissionTypePicker({ value, onChange }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View role="radiogroup" style={styles.tiles}>
      {OPTIONAL_MISSION_TYPES.map((type) => {
        const isSelected = type === value;
        return (
          <Touchable
            key={type}
            role="radio"
            aria-checked={isSelected}
            onPress={isSelected ? undefined : () => onChange(type)}
            style={[
              styles.tile,
              { flexBasis: MIN_TILE_WIDTH * fontScale },
              isSelected && styles.selectedTile,
            ]}
          >
            <Icon
              name={MISSION_ICONS[type]}
              size={28}
              color={isSelected ? 'accent' : 'secondary'}
            />
            <AppText variant="bodyStrong">{MISSION_NAMES[type]}</AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.fill,
  },
  selectedTile: { borderColor: colors.accent },
});
