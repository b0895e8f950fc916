import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../../config/theme';
import { createRange } from '../../../domain/arrays';

type Props = { missionCount: number; currentIndex: number };

/** One segment for each mission: cleared, current or upcoming. */
export function MissionProgressBar({
  missionCount,
  currentIndex,
}: Props): ReactNode {
  return (
    <View style={styles.bar}>
      {createRange(missionCount).map((index) => (
        <View
          key={index}
          style={[
            styles.segment,
            index < currentIndex && styles.cleared,
            index === currentIndex && styles.current,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 6 },
  segment: {
    flex: 1,
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  cleared: { backgroundColor: colors.accent },
  current: { backgroundColor: colors.text },
});
