import { readFileSync } from 'node:fs';
import path from 'node:path';

import { SOUND_IDS, type SoundId } from '../../src/domain/alarm/alarm';

const HEADER_BYTES = 44;

function readSound(soundId: SoundId) {
  const wav = readFileSync(
    path.join(__dirname, `../../assets/sounds/${soundId}.wav`),
  );
  return {
    byteCount: wav.length,
    isLinearPcm: wav.readUInt16LE(20) === 1,
    channelCount: wav.readUInt16LE(22),
    sampleRateHz: wav.readUInt32LE(24),
    bitsPerSample: wav.readUInt16LE(34),
    samples: Array.from(
      { length: (wav.length - HEADER_BYTES) / 2 },
      (_, index) => wav.readInt16LE(HEADER_BYTES + 2 * index) / 32_768,
    ),
  };
}

function getSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value);
}

describe.each(SOUND_IDS)('%s.wav', (soundId) => {
  const sound = readSound(soundId);
  const { samples } = sound;

  it('is mono 16-bit linear PCM', () => {
    expect(sound).toMatchObject({
      isLinearPcm: true,
      channelCount: 1,
      bitsPerSample: 16,
    });
  });

  it('is shorter than the 30 s that iOS allows', () => {
    expect(samples.length / sound.sampleRateHz).toBeLessThan(30);
  });

  it('has an RMS level above -10 dBFS', () => {
    const meanSquare =
      getSum(samples.map((sample) => sample ** 2)) / samples.length;

    expect(10 * Math.log10(meanSquare)).toBeGreaterThan(-10);
  });

  it('does not clip', () => {
    expect(samples.find((sample) => Math.abs(sample) > 0.95)).toBeUndefined();
  });

  it('starts and ends at zero, so it loops without a click', () => {
    expect([samples.at(0), samples.at(-1)]).toEqual([0, 0]);
  });
});

describe('all sounds', () => {
  it('total less than 900 KB', () => {
    const byteCounts = SOUND_IDS.map((soundId) => readSound(soundId).byteCount);

    expect(getSum(byteCounts)).toBeLessThan(900_000);
  });
});
