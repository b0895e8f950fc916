import { sampleStrikes, type Strike, type VibrationMode } from './percussion';
import { LOOP_DURATION_SEC } from './render';

const LOW_BELL_HZ = 1_480;
const HIGH_BELL_HZ = 1_730;
const BURST_STARTS_SEC = [0, LOOP_DURATION_SEC / 2];
const STRIKES_PER_BURST = 54;
const STRIKE_INTERVAL_SEC = 0.05;

// Inharmonic frequency ratios give the metallic timbre.
const BELL_MODES: VibrationMode[] = [
  { frequencyRatio: 1, amplitude: 0.4, decaySec: 0.08 },
  { frequencyRatio: 1.73, amplitude: 1, decaySec: 0.06 },
  { frequencyRatio: 2.41, amplitude: 0.4, decaySec: 0.04 },
  { frequencyRatio: 3.37, amplitude: 0.3, decaySec: 0.02 },
  { frequencyRatio: 4.52, amplitude: 0.25, decaySec: 0.01 },
];

const STRIKES: Strike[] = BURST_STARTS_SEC.flatMap((burstStartSec) =>
  Array.from({ length: STRIKES_PER_BURST }, (_, index) => ({
    startSec: burstStartSec + index * STRIKE_INTERVAL_SEC,
    frequencyHz: index % 2 === 0 ? LOW_BELL_HZ : HIGH_BELL_HZ,
  })),
);

/** A twin-bell clock, whose hammer alternates between two bells. */
export function sampleBells(timeSec: number): number {
  return sampleStrikes(STRIKES, BELL_MODES, timeSec);
}
