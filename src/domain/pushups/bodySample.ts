import { getDistance, getMidpoint } from './geometry';
import type { Keypoint, Keypoints, PoseFrame } from './keypoints';

const MIN_VISIBILITY = 0.3;
const WRIST_RETENTION_MS = 1000;

/** The y of the lowest visible wrist, which is the floor level during a push-up. */
export type WristSample = { timestampMs: number; y: number };

/** The measurements of one frame, in picture pixels. */
export type BodySample = {
  timestampMs: number;
  shoulderY: number;
  /** Shoulder height above the wrist. Camera translation does not change it. */
  height: number;
  /** The larger of shoulder width (front view) and torso length (side view). */
  bodyScale: number;
};

function isVisible(keypoint: Keypoint): boolean {
  return keypoint.score >= MIN_VISIBILITY;
}

/** Includes occluded keypoints, so that the scale does not jump with their visibility. */
function getBodyScale({
  leftShoulder,
  rightShoulder,
  leftHip,
  rightHip,
}: Keypoints): number {
  return Math.max(
    getDistance(leftShoulder, rightShoulder),
    getDistance(
      getMidpoint(leftShoulder, rightShoulder),
      getMidpoint(leftHip, rightHip),
    ),
  );
}

/** Without a visible wrist, returns `previous` until it is older than `WRIST_RETENTION_MS`. */
export function measureWrist(
  { timestampMs, keypoints }: PoseFrame,
  previous: WristSample | null,
): WristSample | null {
  const visibleWrists = keypoints
    ? [keypoints.leftWrist, keypoints.rightWrist].filter(isVisible)
    : [];
  if (visibleWrists.length > 0) {
    return { timestampMs, y: Math.max(...visibleWrists.map(({ y }) => y)) };
  }
  return previous && timestampMs - previous.timestampMs <= WRIST_RETENTION_MS
    ? previous
    : null;
}

/** Returns null when no shoulder is visible. */
export function measureBody(
  { timestampMs, keypoints }: PoseFrame,
  wrist: WristSample,
): BodySample | null {
  if (!keypoints) return null;
  const [firstShoulder, secondShoulder] = [
    keypoints.leftShoulder,
    keypoints.rightShoulder,
  ].filter(isVisible);
  if (!firstShoulder) return null;

  const shoulderY = getMidpoint(
    firstShoulder,
    secondShoulder ?? firstShoulder,
  ).y;
  return {
    timestampMs,
    shoulderY,
    height: wrist.y - shoulderY,
    bodyScale: getBodyScale(keypoints),
  };
}
