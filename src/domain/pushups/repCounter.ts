import {
  measureBody,
  measureWrist,
  type BodySample,
  type WristSample,
} from './bodySample';
import type { PoseFrame } from './keypoints';

const PEAK_WINDOW_MS = 4000;
const MIN_REP_DURATION_MS = 400;
const DOWN_PHASE_TIMEOUT_MS = 5000;

/** Peak height relative to body scale. Below it, the arms are not extended. */
const MIN_PEAK_HEIGHT_RATIO = 0.5;
/** The low threshold, relative to the peak height. */
const LOW_THRESHOLD_RATIO = 0.7;
/** The high threshold, as the regained fraction of the drop. */
const HIGH_THRESHOLD_RATIO = 0.6;
/** Shoulder travel relative to the peak height. Rejects hand-only movement. */
const MIN_SHOULDER_TRAVEL_RATIO = 0.2;
/** Body scale relative to its value at the peak. Rejects a receding camera. */
const MIN_BODY_SCALE_RATIO = 0.75;

type UpPhase = {
  phase: 'up';
  /** The samples of this phase within `PEAK_WINDOW_MS`. */
  recentSamples: BodySample[];
};

type DownPhase = {
  phase: 'down';
  startedAtMs: number;
  peak: BodySample;
  trough: BodySample;
};

/** `phase` is 'down' from the low threshold until the high threshold counts the repetition. */
export type RepCounter = (UpPhase | DownPhase) & {
  repCount: number;
  wrist: WristSample | null;
};

function hasCrossedLowThreshold(peak: BodySample, sample: BodySample): boolean {
  const shoulderDescent = sample.shoulderY - peak.shoulderY;
  const wristRise = peak.height - sample.height - shoulderDescent;
  return (
    peak.height > MIN_PEAK_HEIGHT_RATIO * peak.bodyScale &&
    sample.height <= LOW_THRESHOLD_RATIO * peak.height &&
    shoulderDescent >= MIN_SHOULDER_TRAVEL_RATIO * peak.height &&
    // The hands stay on the floor in a push-up, but not in an arm swing.
    shoulderDescent > wristRise &&
    sample.bodyScale >= MIN_BODY_SCALE_RATIO * peak.bodyScale
  );
}

function hasCrossedHighThreshold(
  { peak, trough }: DownPhase,
  sample: BodySample,
): boolean {
  const drop = peak.height - trough.height;
  const shoulderRise = trough.shoulderY - sample.shoulderY;
  return (
    sample.height - trough.height >= HIGH_THRESHOLD_RATIO * drop &&
    shoulderRise >= MIN_SHOULDER_TRAVEL_RATIO * peak.height &&
    sample.timestampMs - peak.timestampMs >= MIN_REP_DURATION_MS
  );
}

function advanceUpPhase(
  upPhase: UpPhase,
  sample: BodySample,
): UpPhase | DownPhase {
  const recentSamples = [...upPhase.recentSamples, sample].filter(
    ({ timestampMs }) => sample.timestampMs - timestampMs <= PEAK_WINDOW_MS,
  );
  const peak = recentSamples.reduce((highest, candidate) =>
    candidate.height > highest.height ? candidate : highest,
  );
  return hasCrossedLowThreshold(peak, sample)
    ? { phase: 'down', startedAtMs: sample.timestampMs, peak, trough: sample }
    : { phase: 'up', recentSamples };
}

export function createRepCounter(): RepCounter {
  return { repCount: 0, wrist: null, phase: 'up', recentSamples: [] };
}

/** Returns the counter after `frame`. Frames must arrive in `timestampMs` order. */
export function updateRepCounter(
  counter: RepCounter,
  frame: PoseFrame,
): RepCounter {
  const { repCount } = counter;
  const wrist = measureWrist(frame, counter.wrist);
  const sample = wrist && measureBody(frame, wrist);

  if (counter.phase === 'up') {
    return sample
      ? { repCount, wrist, ...advanceUpPhase(counter, sample) }
      : { ...counter, wrist };
  }

  const upPhase: UpPhase = {
    phase: 'up',
    recentSamples: sample ? [sample] : [],
  };
  if (frame.timestampMs - counter.startedAtMs > DOWN_PHASE_TIMEOUT_MS) {
    return { repCount, wrist, ...upPhase };
  }
  if (!sample) return { ...counter, wrist };
  if (hasCrossedHighThreshold(counter, sample)) {
    return { repCount: repCount + 1, wrist, ...upPhase };
  }
  const trough =
    sample.height < counter.trough.height ? sample : counter.trough;
  return { ...counter, wrist, trough };
}
