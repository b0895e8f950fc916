import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { getCurrentStreak } from '../../domain/stats/streak';
import { pluralizeNoun } from '../../utils/formatCount';
import { useNow, useStreakStore } from '../context/RuntimeContext';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { LoadStatusView } from './LoadStatusView';
import { Touchable } from './Touchable';

type Props = { onPress?: () => void };

/** The current and best streak. */
export function StreakCard({ onPress }: Props): ReactNode {
  const { streak, loadStatus } = useStreakStore((state) => state);
  const dayCount = getCurrentStreak(streak, useNow());

  const card = (
    <Card style={styles.card}>
      <Icon
        name="flame"
        size={36}
        color={dayCount > 0 ? 'accentEnd' : 'secondary'}
      />
      <View style={styles.texts}>
        <AppText variant="label">
          <AppText variant="heading">{dayCount}</AppText>{' '}
          {pluralizeNoun(dayCount, 'day')} in a row
        </AppText>
        <AppText variant="caption" color="secondary">
          {streak.best > 0
            ? `Your best is ${streak.best}`
            : 'Finish a morning to start your streak'}
        </AppText>
      </View>
      {onPress && <Icon name="chevron-forward" color="text" />}
    </Card>
  );

  return (
    <LoadStatusView loadStatus={loadStatus} dataName="streak">
      {onPress ? <Touchable onPress={onPress}>{card}</Touchable> : card}
    </LoadStatusView>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
