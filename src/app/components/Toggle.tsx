import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { colors, radii } from '../../config/theme';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

const THUMB_SIZE = 28;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

type Props = {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

function ToggleIndicator({ isOn }: Pick<Props, 'isOn'>): ReactNode {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) },
    ],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

/** A switch without visible text. `label` is its accessibility label. */
export function Toggle({
  label,
  isOn,
  onChange,
  style,
}: Props & { style: StyleProp<ViewStyle> }): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={[styles.toggle, style]}
    >
      <ToggleIndicator isOn={isOn} />
    </Touchable>
  );
}

/** A card row that is a switch as a whole. */
export function ToggleRow({
  label,
  detail,
  isOn,
  onChange,
}: Props & { detail: string }): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <ListRow title={label} detail={detail}>
        <ToggleIndicator isOn={isOn} />
      </ListRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: { justifyContent: 'center' },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  trackOn: { backgroundColor: colors.accentEnd },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
});
