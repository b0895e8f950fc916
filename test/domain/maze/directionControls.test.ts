import {
  getBackDirection,
  getOpenDirections,
  moveInDirection,
} from '../../../src/domain/maze/directionControls';
import {
  getAdjacentCell,
  getExitCell,
  START_CELL,
} from '../../../src/domain/maze/maze';
import { assertProperty } from '../../support/assertProperty';
import { findPath, mazeArbitrary, SMALL_MAZE } from './mazeBuilders';

describe('getOpenDirections', () => {
  it('lists every branch of a junction', () => {
    expect(getOpenDirections(SMALL_MAZE, 2)).toEqual(['right', 'down', 'left']);
  });

  it('lists only the way back in a dead end', () => {
    expect(getOpenDirections(SMALL_MAZE, 3)).toEqual(['left']);
  });

  it('omits the border at the start', () => {
    expect(getOpenDirections(SMALL_MAZE, START_CELL)).toEqual(['right']);
  });
});

describe('getBackDirection', () => {
  it('points towards the start', () => {
    expect(getBackDirection(SMALL_MAZE, 5)).toBe('down');
  });

  it('is undefined at the start', () => {
    expect(getBackDirection(SMALL_MAZE, START_CELL)).toBeUndefined();
  });
});

describe('moveInDirection', () => {
  it('stops at a junction', () => {
    expect(moveInDirection(SMALL_MAZE, 0, 'right')).toBe(2);
  });

  it('stops at a turn', () => {
    expect(moveInDirection(SMALL_MAZE, 2, 'down')).toBe(10);
  });

  it('stops in a dead end', () => {
    expect(moveInDirection(SMALL_MAZE, 2, 'right')).toBe(3);
  });

  it('stays in the cell when a wall blocks the direction', () => {
    expect(moveInDirection(SMALL_MAZE, 1, 'down')).toBe(1);
  });

  it('never skips a turn of the solution or the exit', () => {
    assertProperty(mazeArbitrary, (maze) => {
      const solution = findPath(maze, START_CELL, getExitCell(maze.size));

      solution.slice(0, -1).forEach((cell, index) => {
        const remainingCells = solution.slice(index + 1);
        const direction = getOpenDirections(maze, cell).find(
          (candidate) =>
            getAdjacentCell(maze.size, cell, candidate) === remainingCells[0],
        );
        expect(remainingCells).toContain(
          moveInDirection(maze, cell, direction),
        );
      });
    });
  });
});
