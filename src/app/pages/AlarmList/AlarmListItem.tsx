import { memo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import { colors, radii, spacing } from '../../../config/theme';
import type { AlarmWithMissions } from '../../../domain/alarm/alarm';
import { formatRepeatDays } from '../../../utils/formatWeekdays';
import { AlarmCard } from '../../components/AlarmCard';
import { DeleteAlarmDialog } from '../../components/DeleteAlarmDialog';
import { Icon } from '../../components/Icon';
import { TimeText } from '../../components/TimeText';
import { useDeviceCalendar } from '../../hooks/useDeviceCalendar';

const INDICATOR_WIDTH = 80;

/** Slides in beside the card, because it would show through the translucent card if it lay behind it. */
function DeleteIndicator({
  translation,
}: {
  translation: SharedValue<number>;
}): ReactNode {
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: translation.get() + INDICATOR_WIDTH }],
  }));
  return (
    <Animated.View style={[styles.indicator, slideStyle]}>
      <View style={styles.indicatorTile}>
        <Icon name="trash" size={26} color="dark" />
      </View>
    </Animated.View>
  );
}

type Props = { alarm: AlarmWithMissions };

/** One alarm. A left swipe or the screen reader's delete action asks to delete it. */
export const AlarmListItem = memo(function AlarmListItem({
  alarm,
}: Props): ReactNode {
  const { firstWeekday } = useDeviceCalendar();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function closeDialog(): void {
    setIsDialogOpen(false);
    swipeableRef.current?.close();
  }

  return (
    <View>
      <Swipeable
        ref={swipeableRef}
        overshootRight={false}
        renderRightActions={(_progress, translation) => (
          <DeleteIndicator translation={translation} />
        )}
        onSwipeableOpenStartDrag={() => setIsSwiping(true)}
        onSwipeableWillOpen={() => setIsDialogOpen(true)}
        onSwipeableClose={() => setIsSwiping(false)}
      >
        <AlarmCard
          alarm={alarm}
          scheduleText={formatRepeatDays(alarm.repeatDays, firstWeekday)}
          disabled={isSwiping}
          accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
          onAccessibilityAction={() => setIsDialogOpen(true)}
        >
          <TimeText
            time={alarm}
            fontSize={36}
            color={alarm.enabled ? 'text' : 'muted'}
          />
        </AlarmCard>
      </Swipeable>
      {isDialogOpen && (
        <DeleteAlarmDialog alarm={alarm} onClose={closeDialog} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  indicator: { width: INDICATOR_WIDTH, paddingLeft: spacing.sm },
  indicatorTile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.error,
  },
});
