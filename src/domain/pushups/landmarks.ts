import type { Keypoint, Keypoints } from './keypoints';
import { getLowLightGain } from './lowLightGain';
import type { Picture } from './picture';
import { getOutputTensor, type RunModel } from './poseModels';
import { getBodyRegion, mapToPicture, type Region } from './region';
import { sampleRegion, type TensorFormat } from './sampling';

const INPUT_FORMAT: TensorFormat = { size: 256, blackValue: 0 };

const MIN_POSE_SCORE = 0.5;
const LANDMARK_COUNT = 39;
/** x, y, z, visibility logit, presence logit */
const VALUES_PER_LANDMARK = 5;

const LANDMARK_INDEX = {
  leftShoulder: 11,
  rightShoulder: 12,
  leftWrist: 15,
  rightWrist: 16,
  leftHip: 23,
  rightHip: 24,
  hipCenter: 33,
  scalePoint: 34,
};

export type Pose = {
  keypoints: Keypoints;
  /** The region in which the next picture is expected to show this body. */
  nextRegion: Region;
};

/** Returns the pose inside `region`, or null when it contains no body. */
export async function estimatePose(
  runLandmarker: RunModel,
  picture: Picture,
  region: Region,
): Promise<Pose | null> {
  const outputs = await runLandmarker(
    sampleRegion(picture, region, INPUT_FORMAT, getLowLightGain(picture)),
  );
  const landmarks = getOutputTensor(
    outputs,
    0,
    LANDMARK_COUNT * VALUES_PER_LANDMARK,
  );
  const [poseScore = 0] = getOutputTensor(outputs, 1, 1);
  if (poseScore < MIN_POSE_SCORE) return null;

  function decodeLandmark(name: keyof typeof LANDMARK_INDEX): Keypoint {
    const offset = LANDMARK_INDEX[name] * VALUES_PER_LANDMARK;
    const [x = 0, y = 0, , visibilityLogit = 0] = landmarks.subarray(offset);
    return {
      ...mapToPicture(region, INPUT_FORMAT.size, { x, y }),
      score: 1 / (1 + Math.exp(-visibilityLogit)),
    };
  }

  return {
    keypoints: {
      leftShoulder: decodeLandmark('leftShoulder'),
      rightShoulder: decodeLandmark('rightShoulder'),
      leftWrist: decodeLandmark('leftWrist'),
      rightWrist: decodeLandmark('rightWrist'),
      leftHip: decodeLandmark('leftHip'),
      rightHip: decodeLandmark('rightHip'),
    },
    nextRegion: getBodyRegion(
      decodeLandmark('hipCenter'),
      decodeLandmark('scalePoint'),
    ),
  };
}
