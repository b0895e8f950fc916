import { detectBodyRegion } from './bodyDetector';
import { estimatePose, type Pose } from './landmarks';
import type { Picture } from './picture';
import type { PoseModels } from './poseModels';

/**
 * Returns the pose in `picture`, or null without a body. The detector runs only
 * when `previousPose` is null or its region no longer contains the body. It then
 * runs on the same picture, because a repetition may span only two or three.
 */
export async function trackPose(
  { runDetector, runLandmarker }: PoseModels,
  picture: Picture,
  previousPose: Pose | null,
): Promise<Pose | null> {
  if (previousPose) {
    const pose = await estimatePose(
      runLandmarker,
      picture,
      previousPose.nextRegion,
    );
    if (pose) return pose;
  }
  const region = await detectBodyRegion(runDetector, picture);
  return region && estimatePose(runLandmarker, picture, region);
}
