import {
  DIRECTIONS,
  getAdjacentCell,
  getParentCell,
  isDirectionOpen,
  type Direction,
  type Maze,
} from './maze';

export function getOpenDirections(maze: Maze, cell: number): Direction[] {
  return DIRECTIONS.filter((direction) =>
    isDirectionOpen(maze, cell, direction),
  );
}

/** Returns the direction that leads back to the start, or undefined at the start. */
export function getBackDirection(
  maze: Maze,
  cell: number,
): Direction | undefined {
  return getOpenDirections(maze, cell).find(
    (direction) =>
      getAdjacentCell(maze.size, cell, direction) === getParentCell(maze, cell),
  );
}

/** Moves in a straight line, and returns the first cell with a turn, a junction or a dead end. */
export function moveInDirection(
  maze: Maze,
  startCell: number,
  direction: Direction,
): number {
  let cell = startCell;
  while (isDirectionOpen(maze, cell, direction)) {
    cell = getAdjacentCell(maze.size, cell, direction);
    if (getOpenDirections(maze, cell).length > 2) break;
  }
  return cell;
}
