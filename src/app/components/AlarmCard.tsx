import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';

import { spacing } from '../../config/theme';
import type { AlarmWithMissions } from '../../domain/alarm/alarm';
import { appendMazeMission } from '../../domain/alarm/mission';
import { formatTime } from '../../utils/formatTime';
import { useAlarmStore } from '../context/RuntimeContext';
import { useDeviceCalendar } from '../hooks/useDeviceCalendar';
import { useAppNavigation } from '../routes';
import { AppText } from './AppText';
import { Card } from './Card';
import { MissionChips } from './MissionChips';
import { Toggle } from './Toggle';
import { Touchable } from './Touchable';

type Props = Pick<
  PressableProps,
  'disabled' | 'accessibilityActions' | 'onAccessibilityAction'
> & {
  alarm: AlarmWithMissions;
  /** When the alarm rings. */
  scheduleText: string;
  onToggle?: () => void;
  /** The top of the card, beside the switch. */
  children: ReactNode;
};

/** An alarm with its switch. Pressing it opens the editor. */
export function AlarmCard({
  alarm,
  scheduleText,
  onToggle,
  children,
  ...pressableProps
}: Props): ReactNode {
  const navigation = useAppNavigation();
  const { uses24HourClock } = useDeviceCalendar();
  const isUnscheduled = useAlarmStore((state) =>
    state.unscheduledIds.includes(alarm.id),
  );
  const setAlarmEnabled = useAlarmStore((state) => state.setAlarmEnabled);
  // The switch moves at once, and moves back if the scheduler fails.
  const [pendingEnabled, setPendingEnabled] = useState<boolean>();

  async function toggleAlarm(enabled: boolean): Promise<void> {
    onToggle?.();
    setPendingEnabled(enabled);
    await setAlarmEnabled(alarm.id, enabled);
    setPendingEnabled((pending) => (pending === enabled ? undefined : pending));
  }

  return (
    <View>
      <Touchable
        accessibilityHint="Edits this alarm"
        onPress={() =>
          navigation.navigate('AlarmEditor', { alarmId: alarm.id })
        }
        {...pressableProps}
      >
        <Card style={styles.card}>
          {children}
          <AppText color="secondary">
            {[scheduleText, alarm.label].filter(Boolean).join(' · ')}
            {isUnscheduled && (
              <>
                {' · '}
                <AppText variant="bodyStrong" color="error">
                  Not scheduled
                </AppText>
              </>
            )}
          </AppText>
          <MissionChips missions={appendMazeMission(alarm.missions)} />
        </Card>
      </Touchable>
      {/* A sibling of the card, because a screen reader cannot reach a control inside another. */}
      <Toggle
        label={`Alarm at ${formatTime(alarm, uses24HourClock)}`}
        isOn={pendingEnabled ?? alarm.enabled}
        onChange={toggleAlarm}
        style={styles.toggle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  toggle: {
    position: 'absolute',
    top: spacing.md,
    right: 0,
    paddingHorizontal: spacing.lg,
  },
});
