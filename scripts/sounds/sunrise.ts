import { sampleStrikes, type Strike, type VibrationMode } from './percussion';
import { LOOP_DURATION_SEC } from './render';

// MIDI note numbers: arpeggios of C, F, G and C major, each higher than the last.
const PHRASES = [
  [79, 84, 88, 84, 88, 91, 96, 96],
  [81, 84, 89, 84, 89, 93, 96, 96],
  [83, 86, 91, 86, 91, 95, 98, 98],
  [84, 88, 91, 88, 91, 96, 100, 103],
];
const PHRASE_DURATION_SEC = LOOP_DURATION_SEC / PHRASES.length;
const NOTE_INTERVAL_SEC = PHRASE_DURATION_SEC / 12;

const CHIME_MODES: VibrationMode[] = [
  { frequencyRatio: 1, amplitude: 1, decaySec: 0.2 },
  { frequencyRatio: 2, amplitude: 0.4, decaySec: 0.12 },
  { frequencyRatio: 3, amplitude: 0.15, decaySec: 0.06 },
];

function getFrequencyHz(midiNote: number): number {
  return 440 * 2 ** ((midiNote - 69) / 12);
}

const STRIKES: Strike[] = PHRASES.flatMap((phrase, phraseIndex) =>
  phrase.map((midiNote, noteIndex) => ({
    startSec: phraseIndex * PHRASE_DURATION_SEC + noteIndex * NOTE_INTERVAL_SEC,
    frequencyHz: getFrequencyHz(midiNote),
  })),
);

/** A rising melody on chimes. */
export function sampleSunrise(timeSec: number): number {
  return sampleStrikes(STRIKES, CHIME_MODES, timeSec);
}
