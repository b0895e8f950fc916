import type { Picture } from './picture';
import { mapToPicture, type Region } from './region';

/** A square model input whose values run from `blackValue` to 1. */
export type TensorFormat = { size: number; blackValue: number };

/** Maps each byte to its tensor value. */
function createLookupTable(blackValue: number, gain: number): number[] {
  return Array.from(
    { length: 256 },
    (_, level) =>
      blackValue + (1 - blackValue) * Math.min(1, (level * gain) / 255),
  );
}

/**
 * Resamples `region` to an interleaved RGB tensor by nearest neighbour, with
 * levels multiplied by `gain`. Points outside the picture are black.
 */
export function sampleRegion(
  { width, height, pixels }: Picture,
  region: Region,
  { size, blackValue }: TensorFormat,
  gain: number,
): Float32Array<ArrayBuffer> {
  // One read per pixel. Phones are little-endian, so red is the lowest byte.
  const packedPixels = new Int32Array(
    pixels.buffer,
    pixels.byteOffset,
    width * height,
  );
  const lookupTable = createLookupTable(blackValue, gain);
  const tensor = new Float32Array(size * size * 3).fill(blackValue);
  const stepX = region.topEdge.x / size;
  const stepY = region.topEdge.y / size;

  for (let row = 0; row < size; row++) {
    let { x, y } = mapToPicture(region, size, { x: 0.5, y: row + 0.5 });
    const rowEnd = (row + 1) * size * 3;
    // Hermes interprets this loop on the JavaScript thread, so it calls no function.
    for (let index = row * size * 3; index < rowEnd; index += 3) {
      if (x >= 0 && x < width && y >= 0 && y < height) {
        const pixel = packedPixels[(y | 0) * width + (x | 0)] ?? 0;
        tensor[index] = lookupTable[pixel & 0xff] ?? 0;
        tensor[index + 1] = lookupTable[(pixel >> 8) & 0xff] ?? 0;
        tensor[index + 2] = lookupTable[(pixel >> 16) & 0xff] ?? 0;
      }
      x += stepX;
      y += stepY;
    }
  }
  return tensor;
}
