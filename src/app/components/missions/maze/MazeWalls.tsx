import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { colors } from '../../../../config/theme';
import {
  getCellCenter,
  isDirectionOpen,
  type Maze,
} from '../../../../domain/maze/maze';
import type { BoardGeometry } from './boardGeometry';
import { BoardLayer } from './BoardLayer';

const WALL_WIDTH_CELLS = 0.08;

type Props = { maze: Maze; geometry: BoardGeometry };

/** Draws the left and top border, then the right and bottom wall of each cell. */
function createWallPath(maze: Maze): string {
  let path = `M-0.5 ${maze.size - 0.5}V-0.5h${maze.size}`;
  for (const cell of maze.parents.keys()) {
    const { x, y } = getCellCenter(maze.size, cell);
    const corner = `M${x + 0.5} ${y + 0.5}`;
    if (!isDirectionOpen(maze, cell, 'right')) path += `${corner}v-1`;
    if (!isDirectionOpen(maze, cell, 'down')) path += `${corner}h-1`;
  }
  return path;
}

/** Every wall of the maze, as one SVG path. */
export function MazeWalls({ maze, geometry }: Props): ReactNode {
  return (
    <BoardLayer geometry={geometry}>
      <Path
        testID="maze-walls"
        d={createWallPath(maze)}
        fill="none"
        stroke={colors.text}
        strokeWidth={WALL_WIDTH_CELLS}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </BoardLayer>
  );
}
