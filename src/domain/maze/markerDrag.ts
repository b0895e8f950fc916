// These functions run on the UI thread; see the comment in maze.ts.
'worklet';

import {
  getCellCenter,
  getExitCell,
  getNearestCell,
  getPathFromStart,
  isDirectionOpen,
  type Direction,
  type Maze,
  type Point,
} from './maze';

/** In cell units. It is below half a cell, so one step cannot skip a wall check. */
const MAX_STEP_LENGTH = 0.2;

type Axis = 'x' | 'y';

function getDirection(axis: Axis, distance: number): Direction {
  if (axis === 'x') return distance > 0 ? 'right' : 'left';
  return distance > 0 ? 'down' : 'up';
}

function moveTowards(value: number, target: number, maxLength: number): number {
  if (Math.abs(target - value) <= maxLength) return target;
  return value + Math.sign(target - value) * maxLength;
}

/** Returns the position after one step along `axis`, or undefined if a wall blocks it. */
function stepAlongAxis(
  maze: Maze,
  position: Point,
  axis: Axis,
  distance: number,
): Point | undefined {
  const crossAxis = axis === 'x' ? 'y' : 'x';
  const cell = getNearestCell(maze.size, position);
  const center = getCellCenter(maze.size, cell);
  const length = Math.abs(distance);
  const next = { x: position.x, y: position.y };

  if (!isDirectionOpen(maze, cell, getDirection(axis, distance))) {
    const isCenterAhead = (center[axis] - position[axis]) * distance > 0;
    if (!isCenterAhead) return undefined;
    next[axis] = moveTowards(position[axis], center[axis], length);
    return next;
  }

  // A turn that starts off-centre first returns to the corridor's centre line,
  // which is what tolerates a cut corner.
  const crossOffset = Math.abs(center[crossAxis] - position[crossAxis]);
  next[crossAxis] = moveTowards(position[crossAxis], center[crossAxis], length);
  next[axis] += Math.sign(distance) * Math.max(0, length - crossOffset);
  return next;
}

/**
 * Moves the marker by `delta` along the corridors' centre lines. Where a wall
 * blocks the larger component of `delta`, the marker slides along the smaller.
 */
export function dragMarker(maze: Maze, start: Point, delta: Point): Point {
  const majorAxis = Math.abs(delta.x) >= Math.abs(delta.y) ? 'x' : 'y';
  const minorAxis = majorAxis === 'x' ? 'y' : 'x';
  // The corridor around a cut corner is as long as the Manhattan length of the
  // cut. With any shorter length, the marker falls behind the finger at each turn.
  const length = Math.abs(delta.x) + Math.abs(delta.y);
  const stepCount = Math.ceil(length / MAX_STEP_LENGTH);
  const majorStep = (Math.sign(delta[majorAxis]) * length) / stepCount;
  const minorStep = (majorStep * delta[minorAxis]) / delta[majorAxis];

  let position = start;
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
    position =
      stepAlongAxis(maze, position, majorAxis, majorStep) ??
      stepAlongAxis(maze, position, minorAxis, minorStep) ??
      position;
    // A fast drag must not pass through the exit.
    if (getNearestCell(maze.size, position) === getExitCell(maze.size)) break;
  }
  return position;
}

/** Returns the polyline from the start to the marker. */
export function getTrailPoints(maze: Maze, marker: Point): Point[] {
  const points = getPathFromStart(maze, getNearestCell(maze.size, marker)).map(
    (cell) => getCellCenter(maze.size, cell),
  );
  const previous = points[points.length - 2];
  const isBeforeLastCenter =
    previous !== undefined &&
    Math.abs(marker.x - previous.x) + Math.abs(marker.y - previous.y) < 1;
  if (isBeforeLastCenter) points.pop();
  points.push(marker);
  return points;
}
