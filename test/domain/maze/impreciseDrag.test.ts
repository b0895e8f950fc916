// Simulates a finger that traces the solution. All lengths are in cells.

import { createRange } from '../../../src/domain/arrays';
import { generateMaze } from '../../../src/domain/maze/generateMaze';
import { dragMarker } from '../../../src/domain/maze/markerDrag';
import {
  getCellCenter,
  getExitCell,
  getNearestCell,
} from '../../../src/domain/maze/maze';
import { createRandom } from '../../../src/domain/random';
import { findPath } from './mazeBuilders';

const SIZE = 14;
const EXIT_CELL = getExitCell(SIZE);
/** At this distance from the finger the marker counts as stuck, and a new stroke starts from it. */
const MAX_MARKER_LAG = 1.8;
const MAX_STROKE_COUNT = 20;

const STEADY_PROFILE = {
  cellsPerSec: 4,
  cornerRadius: 0.2,
  overshoot: 0,
  aimError: 0.15,
  jitter: 0.01,
};

function measureDistance(a, b) {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

function interpolatePoints(a, b, fraction) {
  return { x: a.x + (b.x - a.x) * fraction, y: a.y + (b.y - a.y) * fraction };
}

function addNoise({ x, y }, amplitude, random) {
  const drawOffset = () => (amplitude * random.drawInteger(-100, 100)) / 100;
  return { x: x + drawOffset(), y: y + drawOffset() };
}

/** Returns the points that the finger aims at: each turn, then a point beyond the exit. */
function listWaypoints(maze, marker, { overshoot, aimError }, random) {
  const path = findPath(maze, getNearestCell(SIZE, marker), EXIT_CELL).map(
    (cell) => getCellCenter(SIZE, cell),
  );
  return path.slice(1).flatMap((point, index) => {
    const previous = path[index];
    const next = path[index + 2];
    if (!next) return interpolatePoints(previous, point, 2);
    if (next.x === previous.x || next.y === previous.y) return [];
    const excess = (overshoot * random.drawInteger(0, 100)) / 100;
    const turn = interpolatePoints(previous, point, 1 + excess);
    return addNoise(turn, aimError, random);
  });
}

/** Returns one touch per frame. A low-pass filter cuts the corners. */
function sampleTouches(start, waypoints, profile, random) {
  const frameLength = profile.cellsPerSec / profile.frameRate;
  const smoothing = 1 - Math.exp(-frameLength / profile.cornerRadius);
  let finger = start;
  return waypoints.flatMap((waypoint, index) => {
    const origin = waypoints[index - 1] ?? start;
    const frameCount = Math.ceil(
      measureDistance(origin, waypoint) / frameLength,
    );
    return createRange(frameCount).map((frame) => {
      const target = interpolatePoints(
        origin,
        waypoint,
        (frame + 1) / frameCount,
      );
      finger = interpolatePoints(finger, target, smoothing);
      return addNoise(finger, profile.jitter, random);
    });
  });
}

function applyStroke(maze, start, touches) {
  let marker = start;
  let previous = start;
  for (const touch of touches) {
    const delta = { x: touch.x - previous.x, y: touch.y - previous.y };
    marker = dragMarker(maze, marker, delta);
    previous = touch;
    if (getNearestCell(SIZE, marker) === EXIT_CELL) break;
    if (measureDistance(marker, touch) > MAX_MARKER_LAG) break;
  }
  return marker;
}

function countStrokes(maze, profile, random) {
  let marker = { x: 0, y: 0 };
  for (let strokeCount = 1; strokeCount <= MAX_STROKE_COUNT; strokeCount++) {
    const waypoints = listWaypoints(maze, marker, profile, random);
    const touches = sampleTouches(marker, waypoints, profile, random);
    marker = applyStroke(maze, marker, touches);
    if (getNearestCell(SIZE, marker) === EXIT_CELL) return strokeCount;
  }
  return Infinity;
}

describe.each([60, 120])('tracing a 14×14 maze at %i Hz', (frameRate) => {
  const mazes = createRange(15).map((seed) => generateMaze(SIZE, seed));

  it.each([
    ['a steady finger', {}],
    ['a trembling finger', { jitter: 0.03 }],
    ['an overshooting finger', { cellsPerSec: 8, overshoot: 0.6 }],
    ['a corner-cutting finger', { cellsPerSec: 8, cornerRadius: 0.4 }],
    [
      'a fast finger with every error',
      {
        cellsPerSec: 12,
        cornerRadius: 0.5,
        overshoot: 0.5,
        aimError: 0.3,
        jitter: 0.03,
      },
    ],
  ])('takes %s at most two strokes on average', (_name, overrides) => {
    const profile = { ...STEADY_PROFILE, ...overrides, frameRate };
    const random = createRandom(1);

    const strokeCount = mazes.reduce(
      (sum, maze) => sum + countStrokes(maze, profile, random),
      0,
    );

    expect(strokeCount / mazes.length).toBeLessThanOrEqual(2);
  });
});
