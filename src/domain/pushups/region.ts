import type { Point } from './geometry';
import type { Picture } from './picture';

/** Side length of a body region, relative to the hip-to-scale-point distance. */
const BODY_REGION_SCALE = 2.5;

/** A rotated square of the picture that becomes one model input. */
export type Region = {
  center: Point;
  /** The square's top edge, left to right, as a vector in picture pixels. */
  topEdge: Point;
};

/** Returns the smallest upright square that contains the whole picture. */
export function getLetterboxRegion({ width, height }: Picture): Region {
  return {
    center: { x: width / 2, y: height / 2 },
    topEdge: { x: Math.max(width, height), y: 0 },
  };
}

/** Returns the square around `hipCenter` in which `scalePoint` is straight up. */
export function getBodyRegion(hipCenter: Point, scalePoint: Point): Region {
  return {
    center: hipCenter,
    topEdge: {
      x: BODY_REGION_SCALE * (hipCenter.y - scalePoint.y),
      y: BODY_REGION_SCALE * (scalePoint.x - hipCenter.x),
    },
  };
}

/** Converts `inputPoint` from pixels of an `inputSize` × `inputSize` model input to picture pixels. */
export function mapToPicture(
  { center, topEdge }: Region,
  inputSize: number,
  inputPoint: Point,
): Point {
  const offsetX = inputPoint.x / inputSize - 0.5;
  const offsetY = inputPoint.y / inputSize - 0.5;
  return {
    x: center.x + offsetX * topEdge.x - offsetY * topEdge.y,
    y: center.y + offsetX * topEdge.y + offsetY * topEdge.x,
  };
}
