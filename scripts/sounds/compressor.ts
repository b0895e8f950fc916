const COMPRESSION_RATIO = 4;
const WINDOW_RADIUS_SAMPLES = 24;

function mapWindows(
  values: number[],
  aggregate: (window: number[]) => number,
): number[] {
  return values.map((_, index) =>
    aggregate(
      values.slice(
        Math.max(0, index - WINDOW_RADIUS_SAMPLES),
        index + WINDOW_RADIUS_SAMPLES + 1,
      ),
    ),
  );
}

function getPeak(values: number[]): number {
  return values.reduce((peak, value) => Math.max(peak, Math.abs(value)), 0);
}

function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value) / values.length;
}

/**
 * Raises the RMS level of `samples` and scales them to the range -1..1.
 * The gain follows a smooth envelope, because clipping would distort and alias.
 */
export function compressDynamicRange(samples: number[]): number[] {
  const overallPeak = getPeak(samples);
  const envelope = mapWindows(mapWindows(samples, getPeak), getMean);
  return envelope.map((inputLevel, index) => {
    const outputLevel = (inputLevel / overallPeak) ** (1 / COMPRESSION_RATIO);
    return ((samples[index] ?? 0) * outputLevel) / inputLevel;
  });
}
