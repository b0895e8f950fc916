import type { Point } from './geometry';
import { getLowLightGain } from './lowLightGain';
import type { Picture } from './picture';
import { getOutputTensor, type RunModel } from './poseModels';
import {
  getBodyRegion,
  getLetterboxRegion,
  mapToPicture,
  type Region,
} from './region';
import { sampleRegion, type TensorFormat } from './sampling';

const INPUT_FORMAT: TensorFormat = { size: 224, blackValue: -1 };

const ANCHOR_GRIDS = [
  { gridSize: 28, anchorsPerCell: 2 },
  { gridSize: 14, anchorsPerCell: 2 },
  { gridSize: 7, anchorsPerCell: 6 },
];
const ANCHOR_COUNT = 2254;
const VALUES_PER_ANCHOR = 12;
const HIP_CENTER_OFFSET = 4;
const SCALE_POINT_OFFSET = 6;

/** Returns the centre of the anchor's cell in input pixels. Cells are in row-major order. */
function getAnchorCenter(anchorIndex: number): Point {
  let indexInGrid = anchorIndex;
  for (const { gridSize, anchorsPerCell } of ANCHOR_GRIDS) {
    const cellIndex = Math.floor(indexInGrid / anchorsPerCell);
    if (cellIndex < gridSize ** 2) {
      const cellSize = INPUT_FORMAT.size / gridSize;
      return {
        x: ((cellIndex % gridSize) + 0.5) * cellSize,
        y: (Math.floor(cellIndex / gridSize) + 0.5) * cellSize,
      };
    }
    indexInGrid -= gridSize ** 2 * anchorsPerCell;
  }
  throw new RangeError(
    `anchorIndex ${anchorIndex} is not below ${ANCHOR_COUNT}`,
  );
}

/** Returns the index of the highest logit, or null when none is positive. */
function findBestAnchorIndex(logits: Float32Array): number | null {
  const highestLogit = Math.max(...logits);
  return highestLogit > 0 ? logits.indexOf(highestLogit) : null;
}

/** Searches the whole picture and returns the region of the most probable body. */
export async function detectBodyRegion(
  runDetector: RunModel,
  picture: Picture,
): Promise<Region | null> {
  const letterbox = getLetterboxRegion(picture);
  const outputs = await runDetector(
    sampleRegion(picture, letterbox, INPUT_FORMAT, getLowLightGain(picture)),
  );
  const regressors = getOutputTensor(
    outputs,
    0,
    ANCHOR_COUNT * VALUES_PER_ANCHOR,
  );
  const anchorIndex = findBestAnchorIndex(
    getOutputTensor(outputs, 1, ANCHOR_COUNT),
  );
  if (anchorIndex === null) return null;

  const anchor = getAnchorCenter(anchorIndex);
  const anchorValues = regressors.subarray(anchorIndex * VALUES_PER_ANCHOR);

  function decodePoint(offset: number): Point {
    const [deltaX = 0, deltaY = 0] = anchorValues.subarray(offset, offset + 2);
    return mapToPicture(letterbox, INPUT_FORMAT.size, {
      x: anchor.x + deltaX,
      y: anchor.y + deltaY,
    });
  }

  return getBodyRegion(
    decodePoint(HIP_CENTER_OFFSET),
    decodePoint(SCALE_POINT_OFFSET),
  );
}
