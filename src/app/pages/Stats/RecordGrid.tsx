import { useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MISSION_ICONS, MISSION_NAMES } from '../../../config/missions';
import { MAX_FONT_SCALE, spacing } from '../../../config/theme';
import type { Morning } from '../../../domain/session/session';
import { getFavoriteMission } from '../../../domain/stats/stats';
import { getCurrentStreak } from '../../../domain/stats/streak';
import { formatDuration } from '../../../utils/formatTime';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { LoadStatusView } from '../../components/LoadStatusView';
import { useNow, useStreakStore } from '../../context/RuntimeContext';

/** The grid has one column if large text leaves each tile less than this. */
const MIN_TILE_WIDTH = 136;
/** A longer value, such as "Push-ups", needs smaller type to fit a narrow tile. */
const MAX_LARGE_VALUE_LENGTH = 5;

type TileProps = { icon: IconName; value: string; label: string };

function RecordTile({ icon, value, label }: TileProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Card
      accessible
      aria-label={`${label}: ${value}`}
      style={[
        styles.tile,
        { minWidth: MIN_TILE_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) },
      ]}
    >
      <View style={styles.value}>
        <Icon name={icon} />
        <AppText
          variant={value.length > MAX_LARGE_VALUE_LENGTH ? 'button' : 'heading'}
        >
          {value}
        </AppText>
      </View>
      <AppText variant="caption" color="secondary">
        {label}
      </AppText>
    </Card>
  );
}

type Props = { mornings: Morning[] };

/** The streaks, the fastest wake-up and the favourite mission. */
export function RecordGrid({ mornings }: Props): ReactNode {
  const { streak, loadStatus } = useStreakStore((state) => state);
  const currentStreak = getCurrentStreak(streak, useNow());
  const favorite = useMemo(() => getFavoriteMission(mornings), [mornings]);
  return (
    <LoadStatusView loadStatus={loadStatus} dataName="streak">
      <View style={styles.grid}>
        <RecordTile
          icon="flame"
          label="Current streak"
          value={String(currentStreak)}
        />
        <RecordTile
          icon="trophy"
          label="Best streak"
          value={String(streak.best)}
        />
        <RecordTile
          icon="flash"
          label="Fastest wake-up"
          value={
            streak.fastestSec ? formatDuration(streak.fastestSec) : 'None yet'
          }
        />
        <RecordTile
          icon={MISSION_ICONS[favorite ?? 'maze']}
          label="Favourite mission"
          value={favorite ? MISSION_NAMES[favorite] : 'Maze only'}
        />
      </View>
    </LoadStatusView>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: 2,
    paddingVertical: spacing.md,
    paddingLeft: 14,
    paddingRight: 0,
  },
  value: { minHeight: 30, flexDirection: 'row', alignItems: 'center', gap: 6 },
});
