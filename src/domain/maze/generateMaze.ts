import type { Mission } from '../alarm/mission';
import { createRange, getItem } from '../arrays';
import { advanceSeed, createRandom } from '../random';
import {
  DIRECTIONS,
  getAdjacentCell,
  getExitCell,
  getParentCell,
  getPathFromStart,
  NO_CELL,
  START_CELL,
  type Maze,
} from './maze';

export const MAZE_SIZES = [10, 14] as const;
export type MazeSize = (typeof MAZE_SIZES)[number];

/** Without these limits, the solution length varies fourfold between mornings. */
const SOLUTION_MOVE_RANGES = {
  10: { min: 30, max: 56 },
  14: { min: 54, max: 100 },
};

export function getMazeSize(mazeMission: Mission): MazeSize {
  return mazeMission.difficulty === 'hard' ? 14 : 10;
}

function createAdjacencyList(size: number): number[][] {
  return createRange(size * size).map((cell) =>
    DIRECTIONS.map((direction) =>
      getAdjacentCell(size, cell, direction),
    ).filter((adjacent) => adjacent !== NO_CELL),
  );
}

/** Randomized depth-first search. It backtracks through `parents`, so it needs no stack. */
function generateCandidate(
  size: number,
  adjacencyList: number[][],
  seed: number,
): Maze {
  const random = createRandom(seed);
  const maze = { size, parents: adjacencyList.map(() => NO_CELL) };
  const isUnvisited = (cell: number): boolean =>
    cell !== START_CELL && maze.parents[cell] === NO_CELL;

  let cell = START_CELL;
  while (cell !== NO_CELL) {
    const unvisitedCells = getItem(adjacencyList, cell).filter(isUnvisited);
    if (unvisitedCells.length === 0) {
      cell = getParentCell(maze, cell);
    } else {
      const nextCell = random.drawItem(unvisitedCells);
      maze.parents[nextCell] = cell;
      cell = nextCell;
    }
  }
  return maze;
}

export function generateMaze(size: MazeSize, mazeSeed: number): Maze {
  const { min, max } = SOLUTION_MOVE_RANGES[size];
  const adjacencyList = createAdjacencyList(size);
  for (let seed = mazeSeed; ; seed = advanceSeed(seed)) {
    const maze = generateCandidate(size, adjacencyList, seed);
    const moveCount = getPathFromStart(maze, getExitCell(size)).length - 1;
    if (moveCount >= min && moveCount <= max) return maze;
  }
}
