import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../config/theme';
import {
  getCompletedResults,
  type Morning,
} from '../../../domain/session/session';
import { formatCount } from '../../../utils/formatCount';
import { formatDuration } from '../../../utils/formatTime';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useFormattedTimestamp } from '../../hooks/useFormattedTimestamp';

type Props = { morning: Morning; onPress: () => void };

function formatOutcome({ state, durationSec }: Morning): string {
  if (state !== 'completed') return 'Not finished';
  return durationSec ? `Up in ${formatDuration(durationSec)}` : 'You got up';
}

function formatCompletedMissions(morning: Morning): string {
  const resultCount = getCompletedResults(morning).length;
  if (morning.state !== 'completed') {
    return `${formatCount(resultCount, 'mission')} done`;
  }
  return resultCount > 1
    ? `${formatCount(resultCount - 1, 'mission')} and the maze`
    : 'Maze only';
}

/** The result of the most recent morning. */
export function LastMorningCard({ morning, onPress }: Props): ReactNode {
  const isCompleted = morning.state === 'completed';
  const { day, time } = useFormattedTimestamp(morning.scheduledAt);
  return (
    <Touchable onPress={onPress}>
      <Card style={styles.card}>
        <AppText variant="overline" color="accent">
          Last morning
        </AppText>
        <View style={styles.outcome}>
          <Icon
            name={isCompleted ? 'checkmark-circle' : 'close-circle'}
            size={28}
            color={isCompleted ? 'success' : 'error'}
          />
          <AppText variant="heading" style={styles.outcomeText}>
            {formatOutcome(morning)}
          </AppText>
        </View>
        <AppText color="secondary">{`${day} at ${time} · ${formatCompletedMissions(morning)}`}</AppText>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  outcome: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  outcomeText: { flex: 1 },
});
