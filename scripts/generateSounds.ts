// Writes the alarm sounds to assets/sounds/. The output is deterministic.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import type { SoundId } from '../src/domain/alarm/alarm';
import { sampleBells } from './sounds/bells';
import { renderSignal, SAMPLE_RATE_HZ, type Signal } from './sounds/render';
import { sampleSiren } from './sounds/siren';
import { sampleSunrise } from './sounds/sunrise';
import { encodeWav } from './sounds/wav';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/sounds');

const SIGNALS: Record<SoundId, Signal> = {
  sunrise: sampleSunrise,
  bells: sampleBells,
  siren: sampleSiren,
};

for (const [soundId, signal] of Object.entries(SIGNALS)) {
  writeFileSync(
    path.join(OUTPUT_DIRECTORY, `${soundId}.wav`),
    encodeWav(renderSignal(signal), SAMPLE_RATE_HZ),
  );
}
