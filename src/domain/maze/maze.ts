// The drag gesture calls these functions on the UI thread. The directive makes
// each of them a worklet, and a worklet must be declared before its callers.
'worklet';

/**
 * A square maze, stored as a spanning tree of its cells. Cells are indexed row
 * by row; the start is the first and the exit is the last.
 */
export type Maze = {
  size: number;
  /** For each cell, the adjacent cell that is one move closer to the start. */
  parents: number[];
};

/** A position in cell units. Integer coordinates are cell centres. */
export type Point = { x: number; y: number };

export type Direction = 'up' | 'right' | 'down' | 'left';

export const START_CELL = 0;
export const NO_CELL = -1;

export const DIRECTIONS: Direction[] = ['up', 'right', 'down', 'left'];

const DIRECTION_VECTORS: Record<Direction, Point> = {
  up: { x: 0, y: -1 },
  right: { x: 1, y: 0 },
  down: { x: 0, y: 1 },
  left: { x: -1, y: 0 },
};

export function getExitCell(size: number): number {
  return size * size - 1;
}

export function getCellCenter(size: number, cell: number): Point {
  return { x: cell % size, y: Math.floor(cell / size) };
}

export function getNearestCell(size: number, point: Point): number {
  return Math.round(point.y) * size + Math.round(point.x);
}

/** Returns `NO_CELL` beyond the border. */
export function getAdjacentCell(
  size: number,
  cell: number,
  direction: Direction,
): number {
  const center = getCellCenter(size, cell);
  const x = center.x + DIRECTION_VECTORS[direction].x;
  const y = center.y + DIRECTION_VECTORS[direction].y;
  return x >= 0 && x < size && y >= 0 && y < size ? y * size + x : NO_CELL;
}

/** Returns `NO_CELL` for the start. */
export function getParentCell(maze: Maze, cell: number): number {
  return maze.parents[cell] ?? NO_CELL;
}

export function isDirectionOpen(
  maze: Maze,
  cell: number,
  direction: Direction,
): boolean {
  const adjacent = getAdjacentCell(maze.size, cell, direction);
  return (
    adjacent !== NO_CELL &&
    (getParentCell(maze, adjacent) === cell ||
      getParentCell(maze, cell) === adjacent)
  );
}

/** Returns the cells of the only path from the start to `endCell`, both included. */
export function getPathFromStart(maze: Maze, endCell: number): number[] {
  const path = [];
  for (let cell = endCell; cell !== NO_CELL; cell = getParentCell(maze, cell)) {
    path.push(cell);
  }
  return path.reverse();
}
