import { useEffect, useId, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { colors } from '../../config/theme';

const SUN_RADIUS = 46;
const GLOW_RADIUS = 150;
/** The centre is this far below the horizon at elevation 0. */
const START_DEPTH = 16;
const RISE_DISTANCE = 88;
const RISE_DURATION_MS = 1200;
/** On mount, the sun rises by this much elevation. */
const ENTRANCE_ELEVATION = 0.25;

type Props = { horizonY: number; elevation: number };

/** The sun and its glow. It animates to each new `elevation`. */
export function Sun({ horizonY, elevation }: Props): ReactNode {
  const gradientId = useId();
  const animatedElevation = useSharedValue(elevation - ENTRANCE_ELEVATION);

  useEffect(() => {
    animatedElevation.set(
      withTiming(elevation, {
        duration: RISE_DURATION_MS,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }, [animatedElevation, elevation]);

  const riseStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: START_DEPTH - animatedElevation.get() * RISE_DISTANCE },
    ],
  }));

  return (
    <Animated.View
      style={[styles.sun, { top: horizonY - GLOW_RADIUS }, riseStyle]}
    >
      <Svg width={2 * GLOW_RADIUS} height={2 * GLOW_RADIUS}>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={colors.sun} stopOpacity={0.7} />
            <Stop offset={1} stopColor={colors.sun} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle
          cx={GLOW_RADIUS}
          cy={GLOW_RADIUS}
          r={GLOW_RADIUS}
          fill={`url(#${gradientId})`}
        />
        <Circle
          cx={GLOW_RADIUS}
          cy={GLOW_RADIUS}
          r={SUN_RADIUS}
          fill={colors.sun}
        />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sun: { position: 'absolute', alignSelf: 'center' },
});
