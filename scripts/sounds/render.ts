import { compressDynamicRange } from './compressor';

/** Returns the amplitude at `timeSec`, on any scale. */
export type Signal = (timeSec: number) => number;

// Signals must stay below 11,025 Hz, the Nyquist frequency.
export const SAMPLE_RATE_HZ = 22_050;
export const LOOP_DURATION_SEC = 6.4;

// Leaves headroom for inter-sample peaks when the phone resamples the file.
const PEAK_AMPLITUDE = 0.9;
const FADE_DURATION_SEC = 0.005;

/** Fades both ends to zero, so a player that leaves a gap between loops does not click. */
function fadeEnds(samples: number[]): number[] {
  const fadeSampleCount = FADE_DURATION_SEC * SAMPLE_RATE_HZ;
  return samples.map((sample, index) => {
    const distanceToEnd = Math.min(index, samples.length - 1 - index);
    return sample * Math.min(1, distanceToEnd / fadeSampleCount);
  });
}

/** Samples one loop of `signal`, in the range -1..1. */
export function renderSignal(signal: Signal): number[] {
  const samples = Array.from(
    { length: Math.round(LOOP_DURATION_SEC * SAMPLE_RATE_HZ) },
    (_, index) => signal(index / SAMPLE_RATE_HZ),
  );
  return fadeEnds(compressDynamicRange(samples)).map(
    (sample) => sample * PEAK_AMPLITUDE,
  );
}
