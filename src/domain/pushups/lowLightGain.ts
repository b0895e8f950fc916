import { BYTES_PER_PIXEL, type Picture } from './picture';

const TARGET_MEAN_LEVEL = 110;
const MAX_GAIN = 6;
/** Prime, so that the sampled pixels do not align in columns. */
const PIXEL_STRIDE = 97;

/** Returns the factor in 1..`MAX_GAIN` that raises the mean RGB level towards `TARGET_MEAN_LEVEL`. */
export function getLowLightGain({ pixels }: Picture): number {
  const byteStride = PIXEL_STRIDE * BYTES_PER_PIXEL;
  let levelSum = 0;
  let levelCount = 0;
  for (let offset = 0; offset < pixels.length; offset += byteStride) {
    levelSum +=
      (pixels[offset] ?? 0) +
      (pixels[offset + 1] ?? 0) +
      (pixels[offset + 2] ?? 0);
    levelCount += 3;
  }
  const meanLevel = levelSum / levelCount;
  return Math.min(MAX_GAIN, Math.max(1, TARGET_MEAN_LEVEL / meanLevel));
}
