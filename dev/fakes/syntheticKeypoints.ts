import type { Keypoint, Keypoints } from '../../src/domain/pushups/keypoints';

/** Width and height of the synthetic picture, in pixels. */
export const SYNTHETIC_PICTURE_SIZE = 480;
const PUSHUP_PERIOD_MS = 2000;

function createKeypoint(offsetX: number, y: number): Keypoint {
  return { x: SYNTHETIC_PICTURE_SIZE / 2 + offsetX, y, score: 1 };
}

/** Returns the depth in 0..1 of continuous push-ups that start with extended arms. */
export function getPushupDepth(
  elapsedMs: number,
  periodMs = PUSHUP_PERIOD_MS,
): number {
  return (1 - Math.cos((2 * Math.PI * elapsedMs) / periodMs)) / 2;
}

/** Returns a front view of a push-up. `depth` is 0 with extended arms and 1 at the floor. */
export function createPushupKeypoints(depth: number): Keypoints {
  const shoulderY = 205 + 95 * depth;
  const hipY = 270 + 50 * depth;
  const wristY = 365;
  return {
    leftShoulder: createKeypoint(62, shoulderY),
    rightShoulder: createKeypoint(-62, shoulderY),
    leftWrist: createKeypoint(105, wristY),
    rightWrist: createKeypoint(-105, wristY),
    leftHip: createKeypoint(28, hipY),
    rightHip: createKeypoint(-28, hipY),
  };
}
