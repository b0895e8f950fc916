import * as fc from 'fast-check';

import {
  generateMaze,
  MAZE_SIZES,
} from '../../../src/domain/maze/generateMaze';
import { NO_CELL } from '../../../src/domain/maze/maze';
import { seedArbitrary } from '../../support/assertProperty';

/**
 * ```
 * ┌───────────────┐
 * │ 0   1   2   3 │
 * ├───────┐   ┌───┤
 * │ 4   5 │ 6 │ 7 │
 * │   ╷   ╵   │   │
 * │ 8 │ 9  10 │11 │
 * │   └───────┘   │
 * │12  13  14  15 │
 * └───────────────┘
 * ```
 */
export const SMALL_MAZE = {
  size: 4,
  parents: [NO_CELL, 0, 1, 2, 5, 9, 2, 11, 4, 10, 6, 15, 8, 12, 13, 14],
};

export const mazeArbitrary = fc
  .tuple(fc.constantFrom(...MAZE_SIZES), seedArbitrary)
  .map(([size, seed]) => generateMaze(size, seed));

/** Returns the cells of the only path between two cells, both included. */
export function findPath({ parents }, startCell, endCell) {
  const listAncestors = (cell) =>
    cell === NO_CELL ? [] : [cell, ...listAncestors(parents[cell])];
  const ascent = listAncestors(startCell);
  const descent = listAncestors(endCell).reverse();
  const commonAncestor = ascent.find((cell) => descent.includes(cell));
  return [
    ...ascent.slice(0, ascent.indexOf(commonAncestor)),
    ...descent.slice(descent.indexOf(commonAncestor)),
  ];
}
