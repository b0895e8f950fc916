import * as fc from 'fast-check';

import {
  dragMarker,
  getTrailPoints,
} from '../../../src/domain/maze/markerDrag';
import { getCellCenter, getNearestCell } from '../../../src/domain/maze/maze';
import { assertProperty } from '../../support/assertProperty';
import { findPath, mazeArbitrary, SMALL_MAZE } from './mazeBuilders';

/** Rounds away floating-point error. */
function convertToPair({ x, y }) {
  return [x, y].map((value) => Number(value.toFixed(6)));
}

function dragInSmallMaze([x, y], [deltaX, deltaY]) {
  return convertToPair(
    dragMarker(SMALL_MAZE, { x, y }, { x: deltaX, y: deltaY }),
  );
}

describe('dragMarker', () => {
  it('moves as far as the finger along a corridor', () => {
    expect(dragInSmallMaze([0, 0], [1.3, 0])).toEqual([1.3, 0]);
  });

  it('moves back towards the start', () => {
    expect(dragInSmallMaze([2, 0], [-1.5, 0])).toEqual([0.5, 0]);
  });

  it('stays between two cells when the finger does not move', () => {
    expect(dragInSmallMaze([1.3, 0], [0, 0])).toEqual([1.3, 0]);
  });

  it('stops at the centre of the cell before a wall', () => {
    expect(dragInSmallMaze([2, 0], [0, 50])).toEqual([2, 2]);
  });

  it('stops at the border', () => {
    expect(dragInSmallMaze([0, 0], [-5, -3])).toEqual([0, 0]);
  });

  it('stays in place when pushed straight into a wall', () => {
    expect(dragInSmallMaze([0.8, 0], [0, 2])).toEqual([0.8, 0]);
  });

  it('slides along a wall when pushed into it at an angle', () => {
    expect(dragInSmallMaze([0, 0], [1, 4])).toEqual([1.25, 0]);
  });

  it('passes a side opening that the finger only drifts towards', () => {
    expect(dragInSmallMaze([0, 0], [3, 1])).toEqual([3, 0]);
  });

  it('takes a turn that starts before the junction', () => {
    expect(dragInSmallMaze([1.6, 0], [0, 1.4])).toEqual([2, 1]);
  });

  it('takes a turn that starts after the junction', () => {
    expect(dragInSmallMaze([2.4, 0], [0, 1.4])).toEqual([2, 1]);
  });

  it('ends under the finger after a diagonal across a corner', () => {
    expect(dragInSmallMaze([2, 1], [-1, 1])).toEqual([1, 2]);
  });

  it('stops in the exit cell although the corridor continues', () => {
    const position = dragMarker(SMALL_MAZE, { x: 2, y: 3 }, { x: 9, y: -8 });

    expect(getNearestCell(SMALL_MAZE.size, position)).toBe(15);
  });
});

describe('dragMarker at any speed', () => {
  const componentArbitrary = fc.integer({ min: -100, max: 100 });
  const deltaArbitrary = fc
    .tuple(
      componentArbitrary,
      componentArbitrary,
      fc.constantFrom(0.001, 0.01, 0.02, 0.5),
    )
    .map(([x, y, scale]) => ({ x: x * scale, y: y * scale }));

  function assertForEachUpdate(assertUpdate) {
    assertProperty(
      mazeArbitrary,
      fc.nat(99),
      fc.array(deltaArbitrary, { minLength: 10, maxLength: 20 }),
      (maze, startCell, deltas) => {
        let start = getCellCenter(maze.size, startCell);
        for (const delta of deltas) {
          const end = dragMarker(maze, start, delta);
          assertUpdate({ maze, start, delta, end });
          start = end;
        }
      },
    );
  }

  it('stays on the centre line of a corridor', () => {
    assertForEachUpdate(({ maze, end: { x, y } }) => {
      const cellBefore = Math.floor(y) * maze.size + Math.floor(x);
      const cellAfter = Math.ceil(y) * maze.size + Math.ceil(x);

      expect(findPath(maze, cellBefore, cellAfter).length).toBeLessThan(3);
    });
  });

  it('never takes a shortcut through a wall', () => {
    assertForEachUpdate(({ maze, start, delta, end }) => {
      const path = findPath(
        maze,
        getNearestCell(maze.size, start),
        getNearestCell(maze.size, end),
      ).map((cell) => getCellCenter(maze.size, cell));

      // The path around a wall has a move against the direction of the drag.
      const opposingMoves = path
        .slice(1)
        .filter(
          ({ x, y }, index) =>
            (x - path[index].x) * delta.x + (y - path[index].y) * delta.y <= 0,
        );
      expect(opposingMoves).toEqual([]);
    });
  });
});

describe('getTrailPoints', () => {
  function formatTrail(x, y) {
    return getTrailPoints(SMALL_MAZE, { x, y }).map(convertToPair).join(' ');
  }

  it('follows the corridors from the start to the marker', () => {
    expect(formatTrail(2, 1.3)).toBe('0,0 1,0 2,0 2,1 2,1.3');
  });

  it('omits a cell centre that the marker has not reached', () => {
    expect(formatTrail(1.7, 0)).toBe('0,0 1,0 1.7,0');
  });

  it('includes a corner that the marker has just left', () => {
    expect(formatTrail(2, 0.2)).toBe('0,0 1,0 2,0 2,0.2');
  });

  it('begins at the centre while the marker is in the start cell', () => {
    expect(formatTrail(0.3, 0)).toBe('0,0 0.3,0');
  });
});
