import type { CameraView } from 'expo-camera';

import { getPixelReader } from '../../../../modules/pixel-reader';
import { BYTES_PER_PIXEL, type Picture } from '../../../domain/pushups/picture';

/** A camera that lacks the requested picture size can return megapixels. */
const MAX_SIDE_LENGTH = 640;

/** Takes one picture in memory and returns its pixels. */
export async function capturePicture(camera: CameraView): Promise<Picture> {
  // Never add `skipProcessing` or `base64`: expo-camera then writes a file.
  const pictureRef = await camera.takePictureAsync({
    pictureRef: true,
    shutterSound: false,
  });
  try {
    const scale = Math.min(
      1,
      MAX_SIDE_LENGTH / Math.max(pictureRef.width, pictureRef.height),
    );
    const width = Math.round(pictureRef.width * scale);
    const height = Math.round(pictureRef.height * scale);
    const pixels = await getPixelReader().readPixels(pictureRef, width, height);
    const expectedLength = width * height * BYTES_PER_PIXEL;
    if (pixels.length !== expectedLength) {
      throw new Error(
        `readPixels returned ${pixels.length} bytes, expected ${expectedLength}`,
      );
    }
    return { width, height, pixels };
  } finally {
    pictureRef.release();
  }
}
