import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFocusEffect } from '@react-navigation/native';

import { spacing } from '../../../config/theme';
import type { Alarm } from '../../../domain/alarm/alarm';
import {
  findNextAlarm,
  getNextOccurrence,
} from '../../../domain/alarm/nextOccurrence';
import { formatRelativeDay, formatTimeUntil } from '../../../utils/formatTime';
import { AlarmCard } from '../../components/AlarmCard';
import { AppText } from '../../components/AppText';
import { NoAlarmCard } from '../../components/NoAlarmCard';
import { TimeText } from '../../components/TimeText';
import { useAlarmStore, useNow } from '../../context/RuntimeContext';

function describeAlarm(
  alarm: Alarm,
  nextAlarm: Alarm | undefined,
  now: number,
): { heading: string; scheduleText: string } {
  if (!nextAlarm) {
    return {
      heading: 'No alarm set',
      scheduleText: 'Switch it on, or tap to change it',
    };
  }

  const ringsAt = getNextOccurrence(nextAlarm, new Date(now));
  const countdown = formatTimeUntil(ringsAt, now);
  return alarm === nextAlarm
    ? {
        heading: 'Next alarm',
        scheduleText: `${formatRelativeDay(ringsAt, now)} · in ${countdown}`,
      }
    : {
        heading: 'Alarm off',
        scheduleText: `Another alarm rings in ${countdown}`,
      };
}

/** The next enabled alarm. If every alarm is off, it offers the nearest one. */
export function NextAlarmCard(): ReactNode {
  const alarms = useAlarmStore((state) => state.alarms);
  const now = useNow();
  // An alarm that is switched off here stays on the card until the user leaves
  // Home. Otherwise a second tap would switch off the following alarm as well.
  const [toggledAlarmId, setToggledAlarmId] = useState<string>();
  useFocusEffect(useCallback(() => () => setToggledAlarmId(undefined), []));

  const nextAlarm = findNextAlarm(
    alarms.filter(({ enabled }) => enabled),
    new Date(now),
  );
  const alarm =
    alarms.find(({ id, enabled }) => id === toggledAlarmId && !enabled) ??
    nextAlarm ??
    findNextAlarm(alarms, new Date(now));
  if (!alarm) return <NoAlarmCard />;

  const { heading, scheduleText } = describeAlarm(alarm, nextAlarm, now);
  return (
    <AlarmCard
      key={alarm.id}
      alarm={alarm}
      scheduleText={scheduleText}
      onToggle={() => setToggledAlarmId(alarm.id)}
    >
      <AppText variant="overline" color="accent" style={styles.heading}>
        {heading}
      </AppText>
      <TimeText
        time={alarm}
        fontSize={64}
        color={alarm.enabled ? 'text' : 'muted'}
      />
    </AlarmCard>
  );
}

const styles = StyleSheet.create({
  // The right margin keeps the text clear of the switch.
  heading: { marginTop: spacing.md, marginRight: 60 },
});
