import { memo, useId, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';

import {
  colors,
  hillColors,
  skyGradientOffsets,
  skyGradients,
} from '../../config/theme';
import { createRange } from '../../domain/arrays';
import { createRandom } from '../../domain/random';
import { Sun } from './Sun';

/** Hill outlines for x in 0..100. The horizon, y = 0, is the valley where the sun rises. */
const HILLS = [
  {
    color: hillColors.back,
    outline: 'M0 -26 C16 -56 32 0 50 0 S82 -52 100 -32',
  },
  {
    color: hillColors.middle,
    outline: 'M0 36 C20 -6 38 42 58 40 S88 8 100 20',
  },
  {
    color: hillColors.front,
    outline: 'M0 66 C16 92 38 60 58 70 S88 106 100 72',
  },
];
const HILL_DEPTH = 600;

const STAR_COUNTS = { night: 44, dawn: 16, day: 0 };
const random = createRandom(7);
/** Sorted from the top down, so that a brighter sky omits the lowest stars. */
const STARS = createRange(STAR_COUNTS.night)
  .map(() => ({
    xRatio: random.drawInteger(1, 999) / 1000,
    yRatio: random.drawInteger(1, 700) / 1000,
    radius: random.drawInteger(5, 12) / 10,
    opacity: random.drawInteger(20, 60) / 100,
  }))
  .sort((a, b) => a.yRatio - b.yRatio);

export type SkyProps = {
  phase?: keyof typeof skyGradients;
  /** The horizon's distance from the top, as a fraction of the window height. */
  horizonRatio?: number;
  /** From 0 (just visible) to 1 (fully up). Without it there is no sun. */
  sunElevation?: number;
};

/** The sky, sun and hills behind every screen. */
export const SkyBackground = memo(function SkyBackground({
  phase = 'night',
  horizonRatio = 0.79,
  sunElevation,
}: SkyProps): ReactNode {
  const gradientId = useId();
  const { width, height } = useWindowDimensions();
  const horizonY = height * horizonRatio;

  return (
    <View style={styles.background} aria-hidden>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            {skyGradients[phase].map((color, index) => (
              <Stop
                key={color}
                offset={skyGradientOffsets[index]}
                stopColor={color}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect
          width={width}
          height={horizonY + 1}
          fill={`url(#${gradientId})`}
        />
        {STARS.slice(0, STAR_COUNTS[phase]).map(
          ({ xRatio, yRatio, radius, opacity }, index) => (
            <Circle
              key={index}
              cx={xRatio * width}
              cy={yRatio * horizonY}
              r={radius}
              fill={colors.text}
              fillOpacity={opacity}
            />
          ),
        )}
      </Svg>
      {sunElevation !== undefined && (
        <Sun horizonY={horizonY} elevation={sunElevation} />
      )}
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <G transform={`translate(0 ${horizonY}) scale(${width / 100} 1)`}>
          {HILLS.map(({ color, outline }) => (
            <Path
              key={color}
              d={`${outline} V${HILL_DEPTH} H0 Z`}
              fill={color}
            />
          ))}
        </G>
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  background: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
    backgroundColor: hillColors.front,
  },
});
