import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../config/theme';
import { formatCount } from '../../../utils/formatCount';
import { formatDuration } from '../../../utils/formatTime';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FittedText } from '../../components/FittedText';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollColumn } from '../../components/ScrollColumn';
import { useRuntimeStore } from '../../context/RuntimeContext';
import { useSessionScreen } from '../../hooks/useSessionScreen';

/** Counts down the mercy snooze. */
export function SnoozedPage(): ReactNode {
  useSessionScreen();
  const remainingSec = useRuntimeStore((state) => state.snoozeRemainingSec);
  return (
    <Screen sunElevation={0}>
      <ScrollColumn>
        <View style={styles.countdown}>
          <Icon name="moon" size={56} />
          <AppText variant="heading" role="heading" isCentered>
            Mercy snooze
          </AppText>
          <FittedText
            role="timer"
            aria-label={`${formatCount(remainingSec, 'second')} left`}
            text={formatDuration(remainingSec)}
            maxFontSize={88}
          />
        </View>
        <Card hasRows>
          <ListRow
            icon="alarm"
            title="Then it rings again"
            detail="Your progress is kept."
          />
        </Card>
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  countdown: { alignItems: 'center', gap: spacing.sm, marginTop: '22%' },
});
