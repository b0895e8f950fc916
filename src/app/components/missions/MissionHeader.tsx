import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MISSION_ICONS } from '../../../config/missions';
import { MIN_TOUCH_SIZE, spacing } from '../../../config/theme';
import {
  getRunningMission,
  type MissionProgress,
} from '../../../domain/session/missionProgress';
import { formatMissionTitle } from '../../../utils/formatMission';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

type Props = { progress: MissionProgress; children: ReactNode };

/** The running mission's icon and title, followed by `children`. */
export function MissionHeader({ progress, children }: Props): ReactNode {
  const mission = getRunningMission(progress);
  return (
    <View style={styles.header}>
      <Icon name={MISSION_ICONS[mission.type]} />
      <AppText variant="label" role="heading" style={styles.title}>
        {formatMissionTitle(mission)}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: { flex: 1 },
});
