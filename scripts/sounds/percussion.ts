/** One exponentially decaying vibration mode of a struck bar or bell. */
export type VibrationMode = {
  frequencyRatio: number;
  amplitude: number;
  decaySec: number;
};

export type Strike = { startSec: number; frequencyHz: number };

const ATTACK_SEC = 0.002;

/** Returns the summed amplitude at `timeSec` of `modes` excited by `strikes`. */
export function sampleStrikes(
  strikes: Strike[],
  modes: VibrationMode[],
  timeSec: number,
): number {
  let sum = 0;
  for (const { startSec, frequencyHz } of strikes) {
    const elapsedSec = timeSec - startSec;
    if (elapsedSec < 0) continue;

    const attackGain = Math.min(1, elapsedSec / ATTACK_SEC);
    for (const { frequencyRatio, amplitude, decaySec } of modes) {
      // The phase follows timeSec, so repeated strikes of one pitch never cancel.
      const phase = 2 * Math.PI * frequencyHz * frequencyRatio * timeSec;
      const envelope = attackGain * Math.exp(-elapsedSec / decaySec);
      sum += amplitude * envelope * Math.sin(phase);
    }
  }
  return sum;
}
