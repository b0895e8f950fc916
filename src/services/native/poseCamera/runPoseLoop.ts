import type { CameraView } from 'expo-camera';

import type { PoseFrame } from '../../../domain/pushups/keypoints';
import type { Pose } from '../../../domain/pushups/landmarks';
import { trackPose } from '../../../domain/pushups/poseTracker';
import { capturePicture } from './capturePicture';
import { loadPoseModels } from './loadPoseModels';

/**
 * Calls `onFrame` for one picture after another until `signal` aborts, and
 * rejects on the first failure. expo-camera has no frame callback, and on iOS it
 * rejects concurrent captures.
 */
export async function runPoseLoop(
  camera: CameraView,
  signal: AbortSignal,
  onFrame: (frame: PoseFrame) => void,
): Promise<void> {
  const models = await loadPoseModels();
  try {
    let pose: Pose | null = null;
    while (!signal.aborted) {
      const timestampMs = performance.now();
      pose = await trackPose(models, await capturePicture(camera), pose);
      if (signal.aborted) return;
      onFrame({ timestampMs, keypoints: pose?.keypoints ?? null });
    }
  } finally {
    models.dispose();
  }
}
