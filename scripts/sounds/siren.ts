import { LOOP_DURATION_SEC } from './render';

const CENTER_FREQUENCY_HZ = 1_400;
const FREQUENCY_DEVIATION_HZ = 550;
// An integer, so that the frequency is continuous where the loop restarts.
const SWEEPS_PER_LOOP = 14;
const SWEEP_RATE_HZ = SWEEPS_PER_LOOP / LOOP_DURATION_SEC;
const HARMONIC_AMPLITUDES = [1, 0.1, 0.4, 0.05, 0.2];

/** A near-square wave whose frequency sweeps up and down. */
export function sampleSiren(timeSec: number): number {
  const modulationIndex = FREQUENCY_DEVIATION_HZ / SWEEP_RATE_HZ;
  const phase =
    2 * Math.PI * CENTER_FREQUENCY_HZ * timeSec -
    modulationIndex * Math.sin(2 * Math.PI * SWEEP_RATE_HZ * timeSec);
  return HARMONIC_AMPLITUDES.reduce(
    (sum, amplitude, index) => sum + amplitude * Math.sin((index + 1) * phase),
    0,
  );
}
