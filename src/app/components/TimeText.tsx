import type { ReactNode } from 'react';
import { Text } from 'react-native';

import type { ColorName } from '../../config/theme';
import type { TimeOfDay } from '../../domain/alarm/alarm';
import { formatTime } from '../../utils/formatTime';
import { useDeviceCalendar } from '../hooks/useDeviceCalendar';
import { AppText } from './AppText';

type Props = { time: TimeOfDay; fontSize: number; color?: ColorName };

/** A time of day with a smaller AM or PM. It is sized to fill its row, so it ignores the font scale. */
export function TimeText({ time, fontSize, color }: Props): ReactNode {
  const { uses24HourClock } = useDeviceCalendar();
  const [digits, period] = formatTime(time, uses24HourClock).split(' ');
  return (
    <AppText
      variant="display"
      color={color}
      allowFontScaling={false}
      style={{ fontSize }}
    >
      {digits}
      {period && (
        <Text style={{ fontSize: Math.max(16, fontSize / 3) }}> {period}</Text>
      )}
    </AppText>
  );
}
