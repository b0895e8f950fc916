const HEADER_BYTES = 44;
const FORMAT_CHUNK_BYTES = 16;
const LINEAR_PCM_FORMAT = 1;
const CHANNEL_COUNT = 1;
const BYTES_PER_SAMPLE = 2;
const INT16_MAX = 32_767;

/** Encodes `samples` in the range -1..1 as a mono, 16-bit linear PCM WAV file. */
export function encodeWav(samples: number[], sampleRateHz: number): Buffer {
  const dataBytes = samples.length * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(HEADER_BYTES + dataBytes);

  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVE', 8);

  wav.write('fmt ', 12);
  wav.writeUInt32LE(FORMAT_CHUNK_BYTES, 16);
  wav.writeUInt16LE(LINEAR_PCM_FORMAT, 20);
  wav.writeUInt16LE(CHANNEL_COUNT, 22);
  wav.writeUInt32LE(sampleRateHz, 24);
  wav.writeUInt32LE(sampleRateHz * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);

  wav.write('data', 36);
  wav.writeUInt32LE(dataBytes, 40);
  samples.forEach((sample, index) => {
    wav.writeInt16LE(
      Math.round(sample * INT16_MAX),
      HEADER_BYTES + index * BYTES_PER_SAMPLE,
    );
  });
  return wav;
}
