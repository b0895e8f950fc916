import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { colors, radii } from '../../../../config/theme';
import { getTrailPoints } from '../../../../domain/maze/markerDrag';
import type { Maze, Point } from '../../../../domain/maze/maze';
import { BOARD_PADDING, type BoardGeometry } from './boardGeometry';
import { BoardLayer } from './BoardLayer';

const TRAIL_WIDTH_CELLS = 0.28;

const AnimatedPath = Animated.createAnimatedComponent(Path);

type Props = {
  maze: Maze;
  geometry: BoardGeometry;
  position: SharedValue<Point>;
};

/** The marker and its trail from the start. Both follow `position` on the UI thread. */
export function MazeMarker({ maze, geometry, position }: Props): ReactNode {
  const { cellSize } = geometry;
  const trailProps = useAnimatedProps(() => {
    const points = getTrailPoints(maze, position.get());
    return {
      d: `M${points.map(({ x, y }) => `${x.toFixed(3)} ${y.toFixed(3)}`).join('L')}`,
    };
  });

  const markerStyle = useAnimatedStyle(() => {
    const { x, y } = position.get();
    return {
      transform: [{ translateX: x * cellSize }, { translateY: y * cellSize }],
    };
  });

  return (
    <>
      <BoardLayer geometry={geometry}>
        <AnimatedPath
          animatedProps={trailProps}
          fill="none"
          stroke={colors.accent}
          strokeOpacity={0.55}
          strokeWidth={TRAIL_WIDTH_CELLS}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </BoardLayer>
      <Animated.View
        style={[
          styles.glow,
          { width: cellSize, height: cellSize },
          markerStyle,
        ]}
      >
        <View style={styles.marker} />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  glow: {
    position: 'absolute',
    top: BOARD_PADDING,
    left: BOARD_PADDING,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accentGlow,
  },
  marker: {
    width: '64%',
    height: '64%',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
