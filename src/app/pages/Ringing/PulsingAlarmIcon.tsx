import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radii } from '../../../config/theme';
import { Icon } from '../../components/Icon';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';

const PULSE_SCALE = 0.86;
const PULSE_DURATION_MS = 700;

/** An alarm icon inside two pulsing circles. */
export function PulsingAlarmIcon(): ReactNode {
  const isShortScreen = useIsShortScreen();
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  useEffect(() => {
    scale.set(
      withRepeat(
        withTiming(PULSE_SCALE, { duration: PULSE_DURATION_MS }),
        -1,
        true,
      ),
    );
  }, [scale]);

  return (
    <View style={[styles.container, isShortScreen && styles.shortContainer]}>
      <Animated.View style={[styles.outerCircle, pulseStyle]}>
        <View style={styles.innerCircle} />
      </Animated.View>
      <Icon name="alarm" size={isShortScreen ? 36 : 52} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: 152,
    aspectRatio: 1,
    marginTop: 48,
    alignItems: 'center',
    justifyContent: 'center',
  },
  shortContainer: { width: 88, marginTop: 8 },
  outerCircle: {
    position: 'absolute',
    inset: 0,
    padding: '12%',
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
    opacity: 0.6,
  },
  innerCircle: {
    flex: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
  },
});
