import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../config/theme';
import type { AlarmDraft } from '../../../domain/alarm/alarmDraft';
import { getNextOccurrence } from '../../../domain/alarm/nextOccurrence';
import { formatTimeUntil } from '../../../utils/formatTime';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useNow } from '../../context/RuntimeContext';
import { RepeatDayPicker } from './RepeatDayPicker';
import { TimeField } from './TimeField';

type Props = {
  draft: AlarmDraft;
  onChange: (changes: Partial<AlarmDraft>) => void;
};

/** The time and repeat days of the draft, and when it would ring. */
export function ScheduleCard({ draft, onChange }: Props): ReactNode {
  const now = useNow();
  const { hour, minute, repeatDays } = draft;
  const countdown = formatTimeUntil(
    getNextOccurrence(draft, new Date(now)),
    now,
  );
  return (
    <Card style={styles.card}>
      <TimeField hour={hour} minute={minute} onChange={onChange} />
      <RepeatDayPicker
        repeatDays={repeatDays}
        onChange={(days) => onChange({ repeatDays: days })}
      />
      <AppText variant="caption" color="secondary" isCentered>
        {repeatDays.length === 0
          ? `Rings once, in ${countdown}`
          : `Rings in ${countdown}`}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
