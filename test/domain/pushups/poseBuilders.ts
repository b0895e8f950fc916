const ANCHOR_COUNT = 2254;

/** `getColor(x, y)` returns [red, green, blue]. */
export function buildPicture(width, height, getColor = () => [128, 128, 128]) {
  const pixels = new Uint8Array(width * height * 4).fill(255);
  for (let index = 0; index < width * height; index++) {
    pixels.set(getColor(index % width, Math.floor(index / width)), index * 4);
  }
  return { width, height, pixels };
}

export function buildGrayPicture(level) {
  return buildPicture(16, 16, () => [level, level, level]);
}

/** `hipCenter` and `scalePoint` are [x, y] offsets from the anchor. */
export function buildDetectorOutputs(...detections) {
  const regressors = new Float32Array(ANCHOR_COUNT * 12);
  const logits = new Float32Array(ANCHOR_COUNT).fill(-10);
  for (const {
    anchorIndex,
    logit = 3,
    hipCenter = [0, 0],
    scalePoint = [0, -40],
  } of detections) {
    logits[anchorIndex] = logit;
    regressors.set([...hipCenter, ...scalePoint], anchorIndex * 12 + 4);
  }
  return [regressors, logits];
}

/** `landmarks` maps a landmark index to [x, y, z, visibility logit]. */
export function buildLandmarkerOutputs(poseScore, landmarks = {}) {
  const values = new Float32Array(195);
  for (const [index, landmark] of Object.entries(landmarks)) {
    values.set(landmark, Number(index) * 5);
  }
  return [values, Float32Array.of(poseScore)];
}
