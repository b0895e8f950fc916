import { memo, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { colors, radii } from '../../../config/theme';
import { formatHour, padTwoDigits } from '../../../utils/formatTime';
import { AppText } from '../../components/AppText';
import { useDeviceCalendar } from '../../hooks/useDeviceCalendar';
import { TimeColumns, type TimeInputProps } from './TimeColumns';
import { TimeDialogButton } from './TimeDialogButton';
import { TIME_WHEEL_HEIGHT, TimeWheels } from './TimeWheels';

/**
 * Edits the time. `Picker` is a wheel only on iOS, so elsewhere the field draws
 * the selection band and the adjacent values itself.
 */
export const TimeField = memo(function TimeField(
  props: TimeInputProps,
): ReactNode {
  const { uses24HourClock } = useDeviceCalendar();

  if (Platform.OS === 'ios') return <TimeWheels {...props} />;

  function renderAdjacentValues(offset: number): ReactNode {
    const hour = formatHour((props.hour + offset + 24) % 24, uses24HourClock);
    const minute = padTwoDigits((props.minute + offset + 60) % 60);
    return (
      <View aria-hidden>
        <TimeColumns
          hour={<AdjacentValue text={hour} />}
          minute={<AdjacentValue text={minute} />}
        />
      </View>
    );
  }

  return (
    <View style={styles.field}>
      <View style={styles.selectionLayer}>
        <View style={styles.selectionBand} />
      </View>
      {renderAdjacentValues(-1)}
      {Platform.OS === 'android' ? (
        <TimeDialogButton {...props} />
      ) : (
        <TimeWheels {...props} />
      )}
      {renderAdjacentValues(1)}
    </View>
  );
});

function AdjacentValue({ text }: { text: string }): ReactNode {
  return (
    <AppText
      variant="subheading"
      color="muted"
      allowFontScaling={false}
      isCentered
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  field: {
    height: TIME_WHEEL_HEIGHT,
    justifyContent: 'space-evenly',
  },
  selectionLayer: { position: 'absolute', inset: 0, justifyContent: 'center' },
  selectionBand: {
    height: 52,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
});
