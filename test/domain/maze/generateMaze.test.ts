import { createMazeMission } from '../../../src/domain/alarm/mission';
import { createRange } from '../../../src/domain/arrays';
import { getOpenDirections } from '../../../src/domain/maze/directionControls';
import {
  generateMaze,
  getMazeSize,
} from '../../../src/domain/maze/generateMaze';
import { assertProperty, seedArbitrary } from '../../support/assertProperty';
import { LOGIC_MISSION, MATH_MISSION } from '../../support/builders';

/** Breadth-first search. Returns the number of moves from the top left to each reachable cell. */
function measureDistances(maze) {
  const offsets = { up: -maze.size, right: 1, down: maze.size, left: -1 };
  const distances = new Map([[0, 0]]);
  for (const [cell, distance] of distances) {
    for (const direction of getOpenDirections(maze, cell)) {
      const nextCell = cell + offsets[direction];
      if (!distances.has(nextCell)) distances.set(nextCell, distance + 1);
    }
  }
  return distances;
}

describe.each([
  { size: 10, minMoves: 30, maxMoves: 56 },
  { size: 14, minMoves: 54, maxMoves: 100 },
])('generateMaze of size $size', ({ size, minMoves, maxMoves }) => {
  const cellCount = size * size;
  const mazes = createRange(30).map((seed) => generateMaze(size, seed));

  it(`has a solution of ${minMoves}–${maxMoves} moves from top left to bottom right`, () => {
    assertProperty(seedArbitrary, (seed) => {
      const distances = measureDistances(generateMaze(size, seed));

      expect(distances.get(cellCount - 1)).toBeGreaterThanOrEqual(minMoves);
      expect(distances.get(cellCount - 1)).toBeLessThanOrEqual(maxMoves);
    });
  });

  it('connects every cell to the start', () => {
    for (const maze of mazes) {
      expect(measureDistances(maze).size).toBe(cellCount);
    }
  });

  it('has no loop', () => {
    for (const maze of mazes) {
      const openings = createRange(cellCount).flatMap((cell) =>
        getOpenDirections(maze, cell),
      );

      expect(openings.length / 2).toBe(cellCount - 1);
    }
  });

  it('returns the same maze for the same seed', () => {
    expect(generateMaze(size, 7)).toEqual(generateMaze(size, 7));
  });

  it('returns different mazes for different seeds', () => {
    const layouts = mazes.map(({ parents }) => parents.join());

    expect(new Set(layouts).size).toBe(mazes.length);
  });
});

describe('getMazeSize', () => {
  it('is 10 without missions', () => {
    expect(getMazeSize(createMazeMission([]))).toBe(10);
  });

  it('is 10 when no mission is hard', () => {
    const missions = [MATH_MISSION, LOGIC_MISSION];

    expect(getMazeSize(createMazeMission(missions))).toBe(10);
  });

  it('is 14 when any mission is hard', () => {
    const missions = [LOGIC_MISSION, { ...MATH_MISSION, difficulty: 'hard' }];

    expect(getMazeSize(createMazeMission(missions))).toBe(14);
  });
});
