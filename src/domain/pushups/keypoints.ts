/** A body point in picture pixels, origin top left. `score` is its visibility in 0..1. */
export type Keypoint = { x: number; y: number; score: number };

export type Keypoints = {
  leftShoulder: Keypoint;
  rightShoulder: Keypoint;
  leftWrist: Keypoint;
  rightWrist: Keypoint;
  leftHip: Keypoint;
  rightHip: Keypoint;
};

export type PoseFrame = {
  /** Monotonic capture time. */
  timestampMs: number;
  /** Null when the picture contains no body. */
  keypoints: Keypoints | null;
};
