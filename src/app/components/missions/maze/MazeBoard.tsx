import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { colors } from '../../../../config/theme';
import { dragMarker } from '../../../../domain/maze/markerDrag';
import {
  getNearestCell,
  type Maze,
  type Point,
} from '../../../../domain/maze/maze';
import { Card } from '../../Card';
import { Icon } from '../../Icon';
import { BOARD_PADDING, getBoardGeometry } from './boardGeometry';
import { MazeMarker } from './MazeMarker';
import { MazeWalls } from './MazeWalls';

type Props = {
  maze: Maze;
  boardSize: number;
  markerPosition: SharedValue<Point>;
  onCellChange: (cell: number) => void;
};

/** The maze and its drag gesture. A drag runs on the UI thread and does not render this component. */
export const MazeBoard = memo(function MazeBoard({
  maze,
  boardSize,
  markerPosition,
  onCellChange,
}: Props): ReactNode {
  const geometry = getBoardGeometry(boardSize, maze.size);
  const { cellSize } = geometry;

  const drag = Gesture.Pan()
    .withTestId('maze-drag')
    .minDistance(0)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      const previous = markerPosition.get();
      const next = dragMarker(maze, previous, {
        x: changeX / cellSize,
        y: changeY / cellSize,
      });
      markerPosition.set(next);
      const cell = getNearestCell(maze.size, next);
      if (cell !== getNearestCell(maze.size, previous)) {
        scheduleOnRN(onCellChange, cell);
      }
    });

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        role="img"
        aria-label={`Maze, ${maze.size} by ${maze.size}. The exit is at the bottom right. The arrow buttons below move the marker.`}
        style={{ width: boardSize, height: boardSize }}
      >
        <Card style={StyleSheet.absoluteFill} />
        <MazeWalls maze={maze} geometry={geometry} />
        <View
          style={[
            styles.exit,
            {
              width: cellSize * 0.76,
              margin: cellSize * 0.12,
              borderRadius: cellSize * 0.2,
            },
          ]}
        >
          <Icon name="flag" size={cellSize * 0.5} color="dark" />
        </View>
        <MazeMarker maze={maze} geometry={geometry} position={markerPosition} />
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  exit: {
    position: 'absolute',
    right: BOARD_PADDING,
    bottom: BOARD_PADDING,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.success,
  },
});
